import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useEffect, useMemo, useState, type ReactNode} from 'react';
import {DETACHES_COVERED_SCREENS, TabScene, useColors, useIsDark} from '../components';
import {useIsWide, useReducedMotion} from '../hooks';
import {backgrounds, listBeside, screens, subjectOf, tabs} from './catalogue';
import type {Admission} from './guards';
import {preloadInTurn} from './deferred';
import {linkingFor, stateOfLink, type PendingLink} from './links';
import {BesideList, ListTab, swappingBesideList} from './listBeside';
import {Shell} from './Shell';
import {TabBar} from './TabBar';

const Stack = createStackNavigator();
const BottomTabs = createBottomTabNavigator();

function Tabs() {
  return (
    <BottomTabs.Navigator
      tabBar={props => <TabBar {...props} />}
      screenLayout={({route, children}) => (
        <TabScene>{listBeside(route.name) ? <ListTab>{children}</ListTab> : children}</TabScene>
      )}
      screenOptions={{headerShown: false}}
    >
      {tabs.map(({name, Component}) => (
        <BottomTabs.Screen key={name} name={name} component={Component} />
      ))}
    </BottomTabs.Navigator>
  );
}

function useNavigationTheme() {
  const dark = useIsDark();
  const {background, accent} = useColors();
  return useMemo(
    () => ({...DefaultTheme, dark, colors: {...DefaultTheme.colors, background, primary: accent}}),
    [dark, background, accent],
  );
}

/** Mounted afresh for each admission, so that no screen outlives the right to see it. */
export function Navigator(props: {admission: Admission; link: PendingLink}): ReactNode {
  const [admission] = useState(props.admission);
  const {audiences, home} = admission;
  const {url, clear} = props.link;
  const [linked] = useState(() => (url ? stateOfLink(url, admission) : undefined));
  const linking = useMemo(() => linkingFor(admission), [admission]);
  const open = useMemo(() => screens.filter(({access}) => audiences.includes(access)), [audiences]);
  const reducedMotion = useReducedMotion();
  const wide = useIsWide();

  useEffect(() => {
    if (linked || home === 'Tabs') clear();
  }, [linked, home, clear]);

  // Once the first screen has had its turn, the others load, so that no tap waits for code.
  useEffect(() => {
    const pages = home === 'Tabs' ? [...tabs, ...open] : open;
    return preloadInTurn(pages);
  }, [home, open]);

  return (
    <NavigationContainer
      linking={linking}
      documentTitle={{enabled: false}}
      initialState={linked ?? {routes: [{name: home}]}}
      theme={useNavigationTheme()}
    >
      <Stack.Navigator
        layout={home === 'Tabs' ? shell => <Shell {...shell} /> : undefined}
        screenLayout={({route, children}) =>
          listBeside(route.name) ? <BesideList>{children}</BesideList> : children
        }
        UNSTABLE_router={swappingBesideList}
        detachInactiveScreens={DETACHES_COVERED_SCREENS}
        screenOptions={{
          headerShown: false,
          cardStyle: {flex: 1},
          ...((reducedMotion || wide) && {animation: 'none'}),
        }}
      >
        {home === 'Tabs' && <Stack.Screen name="Tabs" component={Tabs} />}
        {open.map(({name, Component}) => (
          <Stack.Screen
            key={name}
            name={name}
            component={Component}
            getId={({params}) => subjectOf(name, params)}
          />
        ))}
      </Stack.Navigator>
      {backgrounds.map(
        ({access, component: Background}, index) =>
          audiences.includes(access) && <Background key={index} />,
      )}
    </NavigationContainer>
  );
}
