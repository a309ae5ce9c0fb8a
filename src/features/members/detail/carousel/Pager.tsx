import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useCallback, useRef, useState, type ReactNode} from 'react';
import {View, type LayoutRectangle} from 'react-native';
import type {CarouselRef} from 'react-native-reanimated-carousel';
import type {PhotoView} from '#contract/photos/views';
import {IconButton, makeStyles, radius, Row, space, Text} from '../../../../components';
import {useReducedMotion, useTexts} from '../../../../hooks';
import {Slides} from './Slides';

interface Paging {
  /** Missing until the frame has been measured. */
  slides: ReactNode;
  frame: LayoutRectangle | undefined;
  index: number;
  isMoving: boolean;
}

interface PagerProps {
  photos: PhotoView[];
  fit: 'cover' | 'contain';
  startAt?: number;
  /** Leaves drags to something else. */
  locked?: boolean;
  /** Hears of each photo that it turns to. */
  onTurn?: (index: number) => void;
  /** Wraps the slides in whatever else they answer to. */
  children: (paging: Paging) => ReactNode;
}

/** Fills its parent. Its buttons do what swiping does. */
export function Pager({photos, fit, startAt = 0, locked, onTurn, children}: PagerProps): ReactNode {
  const t = useTexts('memberDetail');
  const styles = useStyles();
  const animated = !useReducedMotion();
  const carousel = useRef<CarouselRef>(null);
  const [frame, setFrame] = useState<LayoutRectangle>();
  const [reached, setIndex] = useState(startAt);
  const [isMoving, setMoving] = useState(false);
  const total = photos.length;
  const index = Math.min(reached, total - 1);

  function show(next: number) {
    setIndex(next);
    onTurn?.(next);
    carousel.current?.scrollTo({index: next, animated});
  }

  const settle = useCallback(
    (settled: number) => {
      setMoving(false);
      setIndex(settled);
      onTurn?.(settled);
    },
    [onTurn],
  );

  const slides = frame && (
    <Slides
      ref={carousel}
      {...{photos, fit, startAt, locked, frame}}
      onMove={() => setMoving(true)}
      onSettle={settle}
    />
  );

  return (
    <View
      style={styles.fill}
      onLayout={({nativeEvent: {layout}}) => layout.width > 0 && setFrame(layout)}
    >
      {children({slides, frame, index, isMoving})}
      {total > 1 && (
        <Row gap="none" style={styles.controls}>
          <IconButton
            icon={ChevronLeft}
            label={t('previousPhoto')}
            disabled={index === 0}
            onPress={() => show(index - 1)}
          />
          <Text role="status" variant="captionStrong">
            {index + 1} / {total}
          </Text>
          <IconButton
            icon={ChevronRight}
            label={t('nextPhoto')}
            disabled={index >= total - 1}
            onPress={() => show(index + 1)}
          />
        </Row>
      )}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  fill: {flex: 1},
  controls: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));
