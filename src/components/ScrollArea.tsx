import {
  createContext,
  use,
  useImperativeHandle,
  useMemo,
  useRef,
  type ReactNode,
  type Ref,
} from 'react';
import {
  ScrollView,
  type ScrollViewInstance,
  type ScrollViewProps,
  type ViewInstance,
} from 'react-native';
import {useReducedMotion} from '../hooks';
import {space} from './theme';

/** Errors that appear within this time of each other come from one attempt to submit. */
const ONE_ATTEMPT_MS = 60;
/** Where a revealed error stands in the window, which leaves its field in view above it. */
const ERROR_AT = 0.6;

interface Scrolling {
  /** Scrolls a field to the top, so that what it shows below itself is not under the keyboard. */
  bringToTop: (target: ViewInstance | null) => void;
  /** Scrolls to an error that is out of sight. Of several that appear at once, to the first. */
  revealError: (target: ViewInstance | null) => void;
}

const ScrollingContext = createContext<Scrolling>({bringToTop() {}, revealError() {}});

/** The scrolling part of a screen or sheet. */
export function ScrollArea({
  ref,
  ...props
}: ScrollViewProps & {ref?: Ref<ScrollViewInstance>}): ReactNode {
  const scroll = useRef<ScrollViewInstance>(null);
  const shown = useRef({top: 0, height: 0});
  const errors = useRef<{top: number; bottom: number}[]>([]);
  const animated = !useReducedMotion();
  useImperativeHandle(ref, () => scroll.current as ScrollViewInstance, []);

  const scrolling = useMemo<Scrolling>(() => {
    const scrollTo = (y: number) => scroll.current?.scrollTo({y: Math.max(0, y), animated});

    function locate(target: ViewInstance | null, found: (top: number, bottom: number) => void) {
      const content = scroll.current?.getInnerViewRef();
      if (content)
        target?.measureLayout(content, (_x, top, _width, height) => found(top, top + height));
    }

    function showFirstError() {
      const [first] = errors.current.splice(0).sort((a, b) => a.top - b.top);
      const {top, height} = shown.current;
      if (first && (first.top < top || first.bottom > top + height))
        scrollTo(first.top - height * ERROR_AT);
    }

    return {
      bringToTop: target => locate(target, top => scrollTo(top - space.sm)),
      revealError: target =>
        locate(target, (top, bottom) => {
          if (errors.current.push({top, bottom}) === 1) setTimeout(showFirstError, ONE_ATTEMPT_MS);
        }),
    };
  }, [animated]);

  return (
    <ScrollingContext value={scrolling}>
      <ScrollView
        ref={scroll}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={64}
        onScroll={({nativeEvent}) => void (shown.current.top = nativeEvent.contentOffset.y)}
        onLayout={({nativeEvent}) => void (shown.current.height = nativeEvent.layout.height)}
        {...props}
      />
    </ScrollingContext>
  );
}

export function useScrolling(): Scrolling {
  return use(ScrollingContext);
}
