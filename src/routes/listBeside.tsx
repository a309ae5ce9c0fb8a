import {
  StackActions,
  type NavigationAction,
  type ParamListBase,
  type Router,
  type StackNavigationState,
} from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import {createContext, use, useRef, type ReactNode, type RefObject} from 'react';
import {View} from 'react-native';
import {
  EmptyState,
  LIST_PANE_ID,
  ListPaneContext,
  makeStyles,
  PANE_WIDTH,
  PlaceContext,
  Room,
  space,
} from '../components';
import {useTexts, useWindowClass, windowClass} from '../hooks';
import {listBeside, subjectOf, type tabs} from './catalogue';

const LIST_WIDTH = {phone: 0, tablet: PANE_WIDTH, laptop: 380};
const NO_PARAMS = {};

export function useListWidth(): number {
  return LIST_WIDTH[useWindowClass()];
}

const SharedPlace = createContext<RefObject<string | null> | null>(null);

/** The list is a tab's page on a phone and a pane in a wide window. Both have one place. */
export function ListPlace({children}: {children: ReactNode}): ReactNode {
  return <SharedPlace value={useRef(null)}>{children}</SharedPlace>;
}

/** Lies over the screens, so that its coming and going resizes none of the covered ones. */
export function ListPane({list, alone}: {list: (typeof tabs)[number]; alone: boolean}): ReactNode {
  const styles = useStyles();
  const width = useListWidth();
  return (
    <View id={LIST_PANE_ID} style={[styles.pane, {width}]}>
      <ListPaneContext value={alone ? 'alone' : 'besideScreen'}>
        <PlaceContext value={use(SharedPlace)}>
          <list.Component route={NO_PARAMS} />
        </PlaceContext>
      </ListPaneContext>
    </View>
  );
}

/** Leaves the pane its room. */
export function BesideList({children}: {children: ReactNode}): ReactNode {
  const styles = useStyles();
  const width = useListWidth();
  return (
    <View style={[styles.fill, {paddingLeft: width}]}>
      <Room less={width}>{children}</Room>
    </View>
  );
}

/** The list's own tab. In a wide window the pane has the list, and nothing is open yet. */
export function ListTab({children}: {children: ReactNode}): ReactNode {
  const t = useTexts('tabs');
  const styles = useStyles();
  const place = use(SharedPlace);
  if (useWindowClass() === 'phone') return <PlaceContext value={place}>{children}</PlaceContext>;
  return (
    <BesideList>
      <View style={styles.nothingOpen}>
        <EmptyState icon={MessagesSquare} title={t('nothingOpen')} message={t('nothingOpenHint')} />
      </View>
    </BesideList>
  );
}

type Stack = StackNavigationState<ParamListBase>;

/** Beside its list, the next item takes the open one's place, so that they do not pile up. */
export function swappingBesideList<Action extends NavigationAction>(
  router: Router<Stack, Action>,
): Partial<Router<Stack, Action>> {
  return {
    getStateForAction(state, action, options) {
      const open = state.routes[state.index]!;
      const {name, params} = (action.payload ?? {}) as {name?: string; params?: object};
      const swaps =
        action.type === 'NAVIGATE' &&
        name === open.name &&
        windowClass() !== 'phone' &&
        listBeside(name) &&
        subjectOf(name, params) !== subjectOf(name, open.params);
      const taken = swaps ? (StackActions.replace(name, params) as Action) : action;
      return router.getStateForAction(state, taken, options);
    },
  };
}

const useStyles = makeStyles(colors => ({
  pane: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    zIndex: 1,
    borderRightWidth: 1,
    borderRightColor: colors.divider,
    backgroundColor: colors.background,
  },
  fill: {flex: 1},
  nothingOpen: {flex: 1, justifyContent: 'center', paddingHorizontal: space.edge},
}));
