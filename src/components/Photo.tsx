import {Image} from 'expo-image';
import UserRound from 'lucide-react-native/icons/user-round';
import {useState, type ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {cropName, type Crop, type Size} from '#contract/photos/crop';
import type {PhotoSize, PhotoView} from '#contract/photos/views';
import {useMediaUrl, useReconnect} from '../hooks';
import {Icon} from './Icon';
import {makeStyles} from './theme';

const URL_FIELD = {thumb: 'thumbUrl', card: 'cardUrl', full: 'url'} as const;
/** A blur holds no more detail than this, and it is decoded for every card that scrolls in. */
const BLUR_SIZE = {width: 8, height: 8};
/** Where a frame is lower than the photo, more is cut from below than from above. */
export const FACE_HEIGHT = 0.3;
const TOWARDS_FACE = {left: '50%', top: `${100 * FACE_HEIGHT}%`} as const;

interface PhotoProps extends Pick<ViewProps, 'style'> {
  /** Null draws a placeholder. */
  photo: PhotoView | null;
  size: PhotoSize;
  /** Leave it out where a name beside the photo says the same. */
  label?: string;
  fit?: 'cover' | 'contain';
  /** A smaller size that is likely on the device already, shown until this one has loaded. */
  cachedAs?: PhotoSize;
  /** Hears whether it loaded. With this it loads at once, even out of view. */
  onSettled?: (loaded: boolean) => void;
  /** Hears the picture's size in pixels. */
  onMeasured?: (size: Size) => void;
}

const NONE: string[] = [];

/** The server cuts the small sizes to the crop, so each crop has its own. */
function cacheKeyOf(photo: PhotoView | null, size?: PhotoSize): string {
  const cut = photo?.crop && size !== 'full' ? `-${cropName(photo.crop)}` : '';
  return `${photo?.id}-${size}${cut}`;
}

/** Moves and enlarges the uncropped size until its frame shows the crop. */
function framing({x, y, zoom}: Crop) {
  const offset = (position: number) => `${((100 - zoom) * position) / 100}%` as const;
  const side = `${zoom}%` as const;
  return {
    contentPosition: {left: `${x}%`, top: `${y}%`},
    style: {position: 'absolute', width: side, height: side, left: offset(x), top: offset(y)},
  } as const;
}

/** The sizes still worth asking for, best first. One that failed waits for the connection to return. */
function useSources(photo: PhotoView | null, size: PhotoSize, cachedAs?: PhotoSize) {
  const uri = useMediaUrl(photo?.[URL_FIELD[size]]);
  const cachedUri = useMediaUrl(cachedAs && photo?.[URL_FIELD[cachedAs]]);
  const [failed, setFailed] = useState(NONE);
  useReconnect(() => setFailed(NONE));
  const [source, standIn] = [
    {uri, cacheKey: cacheKeyOf(photo, size)},
    {uri: cachedUri, cacheKey: cacheKeyOf(photo, cachedAs)},
  ].filter(each => each.uri && !failed.includes(each.uri));
  return {
    failures: failed.filter(each => each === uri || each === cachedUri).length,
    source,
    standIn,
    onError: () => source?.uri && setFailed([...failed.slice(-1), source.uri]),
  };
}

/** Fills the frame that `style` gives it. Cached by id, since its signed address changes. */
export function Photo({
  photo,
  size,
  label,
  fit = 'cover',
  cachedAs,
  onSettled,
  onMeasured,
  style,
}: PhotoProps): ReactNode {
  const styles = useStyles();
  const {failures, source, standIn, onError} = useSources(photo, size, cachedAs);
  const crop = source?.cacheKey === cacheKeyOf(photo, 'full') && fit === 'cover' && photo?.crop;
  const blur = photo && {blurhash: photo.blurhash, ...BLUR_SIZE};
  return (
    <View aria-hidden={!label} style={[styles.frame, fit === 'cover' && styles.filled, style]}>
      {photo ? (
        <Image
          // In a browser, an image that failed stays broken until it is mounted afresh.
          key={failures}
          onError={() => {
            onError();
            onSettled?.(false);
          }}
          onLoad={
            (onSettled ?? onMeasured) &&
            (event => {
              onSettled?.(true);
              onMeasured?.(event.source);
            })
          }
          loading={onSettled && 'eager'}
          source={source}
          recyclingKey={photo.id}
          // A browser reports a placeholder's loading as the photo's own.
          placeholder={onSettled ? null : (!crop && standIn) || blur}
          contentFit={fit}
          contentPosition={size === 'card' && fit === 'cover' ? TOWARDS_FACE : 'center'}
          placeholderContentFit={fit}
          cachePolicy="memory-disk"
          accessible={!!label}
          accessibilityLabel={label ?? ''}
          draggable={false}
          {...(crop ? framing(crop) : {style: StyleSheet.absoluteFill})}
        />
      ) : (
        <Icon
          icon={UserRound}
          size={size === 'thumb' ? 22 : 72}
          color="fieldBorder"
          label={label}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  frame: {overflow: 'hidden', alignItems: 'center', justifyContent: 'center'},
  filled: {backgroundColor: colors.neutralFill},
}));
