import {inert} from './inert.ts';
import type {Thread} from './thread.ts';

export const WINDOW = {width: 390, height: 844, scale: 3, fontScale: 1};
export const INSETS = {top: 47, right: 0, bottom: 34, left: 0};
const ROW_HEIGHT = 100;
const [DEFAULT, DISCRETE] = [0, 1];

type Props = Record<string, unknown>;

export interface View {
  tag: number;
  name: string;
  props: Props;
  children: View[];
  /** React's own record of the view, to which events are addressed. */
  handle: unknown;
}

export interface Fabric {
  uiManager: object;
  dom: object;
  /** The tree that React committed last. */
  roots(): View[];
  dispatch(view: View, event: string, payload?: object): void;
}

/** Nothing is laid out: a view fills the window if it flexes, and is otherwise one row. */
function frameOf({props}: View) {
  const height = (props.flex ?? props.flexGrow) ? WINDOW.height : ROW_HEIGHT;
  return {x: 0, y: 0, width: WINDOW.width, height};
}

const boxOf = (view: View) => Object.values(frameOf(view));

type Measured = (...box: number[]) => void;

const measuring = {
  measure: (view: View, done: Measured) => done(...boxOf(view), 0, 0),
  measureInWindow: (view: View, done: Measured) => done(...boxOf(view)),
  measureLayout: (view: View, _to: View, _fail: unknown, done: Measured) => done(...boxOf(view)),
  getBoundingClientRect: boxOf,
};

/** Fabric's UI manager, which keeps the tree of views and draws nothing. */
export function createFabric(thread: Thread): Fabric {
  const mounted = new Set<number>();
  let roots: View[] = [];
  let priority: number = DEFAULT;
  let handler: (handle: unknown, event: string, payload: object) => void;

  function dispatch(view: View, event: string, payload = {}) {
    priority = event === 'topLayout' ? DEFAULT : DISCRETE;
    handler(view.handle, event, {target: view.tag, ...payload});
    priority = DEFAULT;
  }

  function mount(view: View) {
    view.children.forEach(mount);
    if (mounted.has(view.tag)) return;
    mounted.add(view.tag);
    const frame = frameOf(view);
    if (view.props.onLayout) thread.post(() => dispatch(view, 'topLayout', {layout: frame}));
    if (view.name === 'RNCSafeAreaProvider') {
      thread.post(() => dispatch(view, 'topInsetsChange', {insets: INSETS, frame}));
    }
  }

  function clone(view: View, props: Props | undefined, children: View[]): View {
    return {...view, props: {...view.props, ...props}, children: [...children]};
  }

  const uiManager = inert({
    ...measuring,
    createNode: (
      tag: number,
      name: string,
      _root: number,
      props: Props,
      handle: unknown,
    ): View => ({tag, name, props: {...props}, children: [], handle}),
    cloneNodeWithNewProps: (view: View, props: Props) => clone(view, props, view.children),
    cloneNodeWithNewChildren: (view: View) => clone(view, {}, []),
    cloneNodeWithNewChildrenAndProps: (view: View, props: Props) => clone(view, props, []),
    appendChild: (parent: View, child: View) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set: View[], child: View) => set.push(child),
    completeRoot(_root: number, set: View[]) {
      roots = set;
      roots.forEach(mount);
    },
    registerEventHandler: (registered: typeof handler) => (handler = registered),
    unstable_DefaultEventPriority: DEFAULT,
    unstable_DiscreteEventPriority: DISCRETE,
    unstable_ContinuousEventPriority: 2,
    unstable_IdleEventPriority: 3,
    unstable_getCurrentEventPriority: () => priority,
  });
  const dom = inert({...measuring, getChildNodes: () => [], linkRootNode: () => ({})});

  return {uiManager, dom, roots: () => roots, dispatch};
}
