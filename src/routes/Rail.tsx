import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles, space} from '../components';
import {useWindowClass} from '../hooks';
import type {TabName} from '../hooks/useNavigate';
import {tabs} from './catalogue';
import {Tab} from './Tab';

export const RAIL_WIDTH = {phone: 0, tablet: 80, laptop: 224};

interface RailProps {
  selected: string;
  onPress: (name: TabName) => void;
}

export function Rail({selected, onPress}: RailProps): ReactNode {
  const styles = useStyles();
  const size = useWindowClass();
  const {top, left, bottom} = useSafeAreaInsets();
  const frame = {width: RAIL_WIDTH[size] + left, paddingLeft: left};
  return (
    <View style={[styles.rail, frame, {paddingTop: top, paddingBottom: bottom}]}>
      <ScrollView>
        <View role="tablist" style={[styles.tabs, size === 'laptop' && styles.roomy]}>
          {tabs.map(tab => (
            <Tab
              key={tab.name}
              tab={tab}
              selected={tab.name === selected}
              onPress={() => onPress(tab.name)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  rail: {borderRightWidth: 1, borderRightColor: colors.divider, backgroundColor: colors.surface},
  tabs: {paddingVertical: space.sm, gap: space.xs},
  roomy: {padding: space.md, paddingVertical: space.md},
}));
