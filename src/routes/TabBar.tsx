import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Compass from 'lucide-react-native/icons/compass';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Badge, COLUMN_WIDTH, Icon, makeStyles, space, Text, Touchable} from '../components';
import {OverdueCheckIn} from '../features/dateSafety';
import {useTexts} from '../hooks';
import {tabs} from './catalogue';

const ICONS = {
  Discover: Compass,
  Search,
  Messages: MessageCircle,
  Dates: CalendarHeart,
  Me: UserRound,
};

interface TabProps {
  tab: (typeof tabs)[number];
  selected: boolean;
  onPress: () => void;
}

function Tab({tab: {name, useBadge = () => 0}, selected, onPress}: TabProps) {
  const t = useTexts('tabs');
  const styles = useStyles();
  const count = useBadge();
  const color = selected ? 'accent' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={count > 0 ? t('withNews', {tab: t(name), number: count}) : t(name)}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={t(name)}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.icon, selected && styles.selected]}>
        <Icon icon={ICONS[name]} color={color} />
      </View>
      {/* Five labels cannot grow on a narrow phone; iOS magnifies one on a long press. */}
      <Text variant="tiny" color={color} allowFontScaling={false} style={styles.label}>
        {t(name)}
        {/* Keeps the name and the count two words for voice control. */}
        {count > 0 && ' '}
      </Text>
      <View style={styles.badge}>
        <Badge count={count} />
      </View>
    </Touchable>
  );
}

export function TabBar({state, navigation, insets}: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  function press(name: string) {
    const target = state.routes.find(route => route.name === name)?.key;
    navigation.emit({type: 'tabPress', target, canPreventDefault: true});
    navigation.navigate(name);
  }
  return (
    <View style={[styles.bar, {paddingBottom: insets.bottom}]}>
      <OverdueCheckIn />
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
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  bar: {borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.surface},
  tabs: {flexDirection: 'row', width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center'},
  tab: {flexGrow: 1, flexBasis: 0, minWidth: 56, alignItems: 'center', gap: 2, paddingVertical: 6},
  icon: {paddingHorizontal: space.lg, paddingVertical: space.xs, borderRadius: space.lg},
  selected: {backgroundColor: colors.accentFill},
  badge: {position: 'absolute', top: 2, left: '54%'},
  // Wider than a tab on the narrowest phones, where "Wiadomości" would otherwise wrap.
  label: {fontSize: 11, lineHeight: 16, width: 76, maxWidth: 76, textAlign: 'center'},
}));
