import {
  getFocusedRouteNameFromRoute,
  NavigationProvider,
  StackActions,
  type NavigationProp,
  type ParamListBase,
  type StackNavigationState,
} from '@react-navigation/native';
import {useMemo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SafeAreaInsetsContext, useSafeAreaInsets} from 'react-native-safe-area-context';
import {Room} from '../components';
import {useWindowClass} from '../hooks';
import {TAB_NAMES, type TabName} from '../hooks/useNavigate';
import {listBeside} from './catalogue';
import {ListPane, ListPlace} from './listBeside';
import {Rail, RAIL_WIDTH} from './Rail';
import {pressTab} from './TabBar';

interface ShellProps {
  state: StackNavigationState<ParamListBase>;
  descriptors: Record<string, {navigation: NavigationProp<ParamListBase>}>;
  children: ReactNode;
}

/**
 * What a wide window puts around a member's screens: the rail, and a list beside what it opens.
 * The screens keep their place in the tree and the history, so resizing loses nothing of theirs.
 */
export function Shell({state, descriptors, children}: ShellProps): ReactNode {
  const size = useWindowClass();
  const wide = size !== 'phone';
  const insets = useSafeAreaInsets();
  const besideRail = useMemo(() => (wide ? {...insets, left: 0} : insets), [wide, insets]);

  const route = state.routes[state.index]!;
  const {navigation} = descriptors[route.key]!;
  const onTabs = route.name === 'Tabs';
  const tab = getFocusedRouteNameFromRoute(state.routes[0]!) ?? TAB_NAMES[0];
  const list = listBeside(onTabs ? tab : route.name);

  function openTab(screen: TabName) {
    if (onTabs) pressTab.current?.(screen);
    else navigation.dispatch(StackActions.popTo('Tabs', {screen}));
  }

  return (
    <View style={styles.shell}>
      {wide && <Rail selected={list?.name ?? tab} onPress={openTab} />}
      <SafeAreaInsetsContext value={besideRail}>
        <Room less={RAIL_WIDTH[size] + insets.left + insets.right}>
          <ListPlace>
            <View style={styles.screens}>
              {wide && list && (
                <NavigationProvider route={route} navigation={navigation}>
                  <ListPane list={list} alone={onTabs} />
                </NavigationProvider>
              )}
              {children}
            </View>
          </ListPlace>
        </Room>
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  shell: {flex: 1, flexDirection: 'row'},
  screens: {flex: 1, overflow: 'hidden'},
});
