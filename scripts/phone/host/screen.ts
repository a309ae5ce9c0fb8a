import type {Fabric, View} from './fabric.ts';

/** What a member, or their screen reader, can find and do. */
export interface Screen {
  /** All the text in sight, and what has been typed. */
  text(): string;
  withRole(role: string, within?: View): View[];
  fields(): View[];
  press(view: View): void;
  type(field: View, text: string): void;
  submit(field: View): void;
}

const isCovered = ({props}: View) =>
  props.display === 'none' ||
  props.activityState === 0 ||
  props.accessibilityElementsHidden === true ||
  props.importantForAccessibility === 'no-hide-descendants';

const inSight = (views: View[]): View[] =>
  views.filter(view => !isCovered(view)).flatMap(view => [view, ...inSight(view.children)]);

export function textOf(...views: View[]): string {
  return inSight(views)
    .flatMap(({props}) => props.text ?? props.accessibilityLabel ?? [])
    .join('\n');
}

export function stateOf({props}: View): {selected?: boolean; disabled?: boolean} {
  return props.accessibilityState ?? {};
}

export function screenOf({roots, dispatch}: Fabric): Screen {
  let edits = 0;
  return {
    text: () => textOf(...roots()),
    withRole: (role, within) =>
      inSight(within ? [within] : roots()).filter(
        ({props}) => (props.role ?? props.accessibilityRole) === role,
      ),
    fields: () => inSight(roots()).filter(({name}) => name.includes('TextInput')),
    press(view) {
      const touch = {identifier: 0, pageX: 1, pageY: 1, timestamp: 1, target: view.tag};
      dispatch(view, 'topTouchStart', {...touch, touches: [touch], changedTouches: [touch]});
      dispatch(view, 'topTouchEnd', {...touch, touches: [], changedTouches: [touch]});
    },
    type: (field, text) => dispatch(field, 'topChange', {text, eventCount: ++edits}),
    submit: field => dispatch(field, 'topSubmitEditing', {text: field.props.text}),
  };
}
