import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Compass from 'lucide-react-native/icons/compass';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Badge, Icon, makeStyles, radius, space, Text, Touchable} from '../components';
import {useTexts, useWindowClass} from '../hooks';
import type {tabs} from './catalogue';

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

export function Tab({tab: {name, useBadge = () => 0}, selected, onPress}: TabProps): ReactNode {
  const t = useTexts('tabs');
  const styles = useStyles();
  const count = useBadge();
  const color = selected ? 'accent' : 'muted';
  const size = useWindowClass();
  const button = {
    role: 'tab',
    'aria-selected': selected,
    'aria-label': count > 0 ? t('withNews', {tab: t(name), number: count}) : t(name),
    onPress,
  } as const;
  // The space keeps the name and the count two words for voice control.
  const label = count > 0 ? `${t(name)} ` : t(name);

  if (size === 'laptop') {
    return (
      <Touchable {...button} style={[styles.row, selected && styles.selected]}>
        <Icon icon={ICONS[name]} color={color} />
        <Text variant="label" color={color} style={styles.rowLabel}>
          {label}
        </Text>
        <Badge count={count} />
      </Touchable>
    );
  }
  return (
    <Touchable
      {...button}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={t(name)}
      style={[styles.tab, size === 'phone' && styles.inBar]}
    >
      <View style={[styles.icon, selected && styles.selected]}>
        <Icon icon={ICONS[name]} color={color} />
      </View>
      {/* Five labels cannot grow on a narrow phone; iOS magnifies one on a long press. */}
      <Text variant="tiny" color={color} allowFontScaling={false} style={styles.label}>
        {label}
      </Text>
      <View style={styles.badge}>
        <Badge count={count} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(colors => ({
  tab: {alignItems: 'center', gap: 2, paddingVertical: 6, borderRadius: radius.control},
  inBar: {flexGrow: 1, flexBasis: 0, minWidth: 56},
  icon: {paddingHorizontal: space.lg, paddingVertical: space.xs, borderRadius: space.lg},
  selected: {backgroundColor: colors.accentFill},
  badge: {position: 'absolute', top: 2, left: '54%'},
  // Wider than a tab on the narrowest phones, where "Wiadomości" would otherwise wrap.
  label: {fontSize: 11, lineHeight: 16, width: 76, maxWidth: 76, textAlign: 'center'},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    padding: space.md,
    borderRadius: radius.control,
  },
  rowLabel: {flexGrow: 1},
}));
