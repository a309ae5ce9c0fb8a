import {createContext, use, useMemo, useRef, type ReactNode} from 'react';
import {
  ScrollView,
  type LayoutChangeEvent,
  type ScrollViewInstance,
  type ScrollViewProps,
  type ViewInstance,
} from 'react-native';
import {useReducedMotion} from '../hooks';
import {space} from './theme';

/** Errors that appear within this time of each other come from one attempt to submit. */
const ONE_ATTEMPT_MS = 60;

interface Scrolling {
  /** Scrolls a field to the top, so that what it shows below itself is not under the keyboard. */
  bringToTop: (target: ViewInstance | null) => void;
  /** Brings a field with its error into sight. Of several that appear at once, the first. */
  revealError: (target: ViewInstance | null) => void;
  /** Names the input to keep in sight as the keyboard takes the room, which iOS does not see to. */
  keepInSight: (target: ViewInstance | null) => void;
}

const ScrollingContext = createContext<Scrolling>({
  bringToTop() {},
  revealError() {},
  keepInSight() {},
});

function locate(
  target: ViewInstance | null,
  within: ScrollViewInstance | null,
  found: (top: number, bottom: number) => void,
) {
  const content = within?.getInnerViewRef();
  if (content)
    target?.measureLayout(content, (_x, top, _width, height) => found(top, top + height));
}

/** The scrolling part of a screen or sheet. */
export function ScrollArea(props: ScrollViewProps): ReactNode {
  const scroll = useRef<ScrollViewInstance>(null);
  const shown = useRef({top: 0, height: 0});
  const errors = useRef<{top: number; bottom: number}[]>([]);
  const typedIn = useRef<ViewInstance>(null);
  const animated = !useReducedMotion();

  const scrolling = useMemo<Scrolling>(() => {
    const scrollTo = (y: number) => scroll.current?.scrollTo({y: Math.max(0, y), animated});

    function showFirstError() {
      const [first] = errors.current.splice(0).sort((a, b) => a.top - b.top);
      const {top, height} = shown.current;
      if (!first || (first.top >= top && first.bottom <= top + height)) return;
      // In the middle if it fits, and otherwise by its end, where the error is.
      scrollTo(Math.max((first.top + first.bottom - height) / 2, first.bottom + space.md - height));
    }

    return {
      bringToTop: target => locate(target, scroll.current, top => scrollTo(top - space.sm)),
      revealError: target =>
        locate(target, scroll.current, (top, bottom) => {
          if (errors.current.push({top, bottom}) === 1) setTimeout(showFirstError, ONE_ATTEMPT_MS);
        }),
      keepInSight: target => void (typedIn.current = target),
    };
  }, [animated]);

  function onLayout({nativeEvent: {layout}}: LayoutChangeEvent) {
    const shrank = layout.height < shown.current.height;
    shown.current.height = layout.height;
    if (!shrank) return;
    locate(typedIn.current, scroll.current, (top, bottom) => {
      const y = Math.min(top, bottom + space.md - layout.height);
      if (y > shown.current.top) scroll.current?.scrollTo({y, animated: false});
    });
  }

  return (
    <ScrollingContext value={scrolling}>
      <ScrollView
        ref={scroll}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={64}
        onScroll={({nativeEvent}) => void (shown.current.top = nativeEvent.contentOffset.y)}
        onLayout={onLayout}
        {...props}
      />
    </ScrollingContext>
  );
}

export function useScrolling(): Scrolling {
  return use(ScrollingContext);
}
