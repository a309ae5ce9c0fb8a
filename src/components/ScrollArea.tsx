import {
  createContext,
  use,
  useCallback,
  useImperativeHandle,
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

type BringToTop = (target: ViewInstance | null) => void;

const BringToTopContext = createContext<BringToTop>(() => {});

/** The scrolling part of a screen or sheet. */
export function ScrollArea({
  ref,
  ...props
}: ScrollViewProps & {ref?: Ref<ScrollViewInstance>}): ReactNode {
  const scroll = useRef<ScrollViewInstance>(null);
  const animated = !useReducedMotion();
  useImperativeHandle(ref, () => scroll.current as ScrollViewInstance, []);
  const bringToTop = useCallback<BringToTop>(
    target => {
      const content = scroll.current?.getInnerViewRef();
      if (!content) return;
      target?.measureLayout(content, (_, top) =>
        scroll.current?.scrollTo({y: top - space.sm, animated}),
      );
    },
    [animated],
  );
  return (
    <BringToTopContext value={bringToTop}>
      <ScrollView ref={scroll} keyboardShouldPersistTaps="handled" {...props} />
    </BringToTopContext>
  );
}

/** Scrolls a field to the top, so that what it shows below itself is not under the keyboard. */
export function useBringToTop(): BringToTop {
  return use(BringToTopContext);
}
