import {useState, type ReactNode} from 'react';
import {useWindowDimensions, View, type ScrollViewProps} from 'react-native';
import {PHOTO_ASPECT} from '#contract/photos/limits';
import type {PublicContent} from '#contract/profile/views';
import {Column, makeStyles, radius, space, TwoPanes} from '../../../components';
import {useIsWide} from '../../../hooks';
import {AfterPaint} from './AfterPaint';
import {PhotoCarousel} from './carousel/PhotoCarousel';
import {ProfileContent, type ProfileContentProps} from './ProfileContent';
import {Caption} from './ProfilePhoto';

export const PHOTO_FRAME = 0.9;
/** What the bar, the buttons and a caption take of a wide window's height. */
const AROUND_PHOTO = 210;
const LOWEST_PHOTO = 220;

interface ProfileViewProps
  extends Omit<ProfileContentProps, 'profile'>, Pick<ScrollViewProps, 'onScroll'> {
  /** Missing until it has arrived. */
  profile: PublicContent | undefined;
  heading: ReactNode;
  /** Stands above the photos. */
  notice?: ReactNode;
  /** On a phone, the photos reach the screen's edges. */
  bleeds?: boolean;
  /** Follows the member's own words. */
  children?: ReactNode;
}

/** A profile as others see it. For `<Screen wide scroll={false}>`. */
export function ProfileView(props: ProfileViewProps): ReactNode {
  const {profile, photos, heading, notice, bleeds, onScroll, children, ...content} = props;
  const styles = useStyles();
  const wide = useIsWide();
  const {height} = useWindowDimensions();
  // By id, so that the place survives a change of layout, and of the photos.
  const [shownId, setShownId] = useState<string>();
  const shown = Math.max(
    0,
    photos.findIndex(({id}) => id === shownId),
  );
  const frame = wide
    ? [styles.tall, {maxHeight: Math.max(LOWEST_PHOTO, height - AROUND_PHOTO)}]
    : bleeds
      ? styles.bleeding
      : styles.tall;

  const first = (
    <Column gap="sm">
      {notice}
      <View style={[styles.frame, frame]}>
        <PhotoCarousel
          key={photos[0]?.id}
          photos={photos}
          shown={shown}
          onTurn={index => setShownId(photos[index]?.id)}
          beside={content.beside}
        />
      </View>
      <Caption text={photos[shown]?.caption} />
    </Column>
  );
  return (
    <TwoPanes first={first} {...(onScroll && {onScroll})}>
      {heading}
      <AfterPaint>
        {profile && <ProfileContent {...content} profile={profile} photos={wide ? [] : photos} />}
        {children}
      </AfterPaint>
    </TwoPanes>
  );
}

const useStyles = makeStyles(colors => ({
  frame: {backgroundColor: colors.neutralFill, overflow: 'hidden'},
  tall: {width: '100%', aspectRatio: PHOTO_ASPECT, borderRadius: radius.card},
  bleeding: {aspectRatio: PHOTO_FRAME, marginHorizontal: -space.edge, marginTop: -space.xs},
}));
