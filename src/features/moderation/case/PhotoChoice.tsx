import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {OwnPhoto} from '#contract/profile/views';
import {
  Field,
  makeStyles,
  Photo,
  radius,
  space,
  Text,
  Touchable,
  type Binding,
} from '../../../components';
import {useTexts} from '../../../hooks';

export const isApproved = ({reviewStatus}: OwnPhoto): boolean => reviewStatus === 'approved';

/** One of the approved photos, each under the number that it has among all of them. */
export function PhotoChoice({
  photos,
  value,
  onChange,
  ...field
}: Binding<string | null> & {photos: OwnPhoto[]}): ReactNode {
  const t = useTexts('moderationCase');
  const styles = useStyles();
  return (
    <Field {...field} label={t('whichPhoto')}>
      <View role="radiogroup" aria-label={t('whichPhoto')} style={styles.grid}>
        {photos.map(
          (photo, index) =>
            isApproved(photo) && (
              <Touchable
                key={photo.id}
                role="radio"
                aria-checked={photo.id === value}
                onPress={() => onChange(photo.id)}
                style={[styles.tile, photo.id === value && styles.chosen]}
              >
                <Photo photo={photo} size="full" fit="contain" style={styles.frame} />
                <Text variant={photo.id === value ? 'captionStrong' : 'caption'} center>
                  {t('photo', {number: index + 1})}
                </Text>
              </Touchable>
            ),
        )}
      </View>
    </Field>
  );
}

const useStyles = makeStyles(colors => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: space.xs},
  tile: {
    width: '32%',
    padding: space.xs,
    gap: space.xs,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: {borderColor: colors.accent, backgroundColor: colors.accentFill},
  frame: {aspectRatio: 4 / 5, borderRadius: space.sm, backgroundColor: colors.neutralFill},
}));
