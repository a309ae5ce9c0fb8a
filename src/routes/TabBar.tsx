import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {createRef, useImperativeHandle, type ReactNode} from 'react';
import {View} from 'react-native';
import {COLUMN_WIDTH, makeStyles} from '../components';
import {OverdueCheckIn} from '../features/dateSafety';
import {useIsWide} from '../hooks';
import {tabs} from './catalogue';
import {useListWidth} from './listBeside';
import {Tab} from './Tab';

/** For the rail, which stands outside the tabs' navigator. */
export const pressTab = createRef<(name: string) => void>();

export function TabBar({state, navigation, insets}: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const wide = useIsWide();
  const listWidth = useListWidth();
  // The list's pane must not cover an overdue check-in.
  const paddingLeft = tabs[state.index]?.staysBeside ? listWidth : 0;
  function press(name: string) {
    const target = state.routes.find(route => route.name === name)?.key;
    navigation.emit({type: 'tabPress', target, canPreventDefault: true});
    navigation.navigate(name);
  }
  useImperativeHandle(pressTab, () => press);
  return (
    <View style={[!wide && styles.bar, {paddingLeft, paddingBottom: insets.bottom}]}>
      <OverdueCheckIn />
      {!wide && (
        <View role="tablist" style={styles.tabs}>
          {tabs.map((tab, index) => (
            <Tab
              key={tab.name}
              tab={tab}
              selected={index === state.index}
              onPress={() => press(tab.name)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  bar: {borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.surface},
  tabs: {flexDirection: 'row', width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center'},
}));
