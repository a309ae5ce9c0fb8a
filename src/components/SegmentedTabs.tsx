import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Badge} from './Chip';
import {Text} from './Text';
import {makeStyles, radius, space, TOUCH_TARGET} from './theme';
import {Touchable} from './Touchable';

interface SegmentedTabsProps<Value> {
  options: readonly {value: Value; label: string; count?: number}[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedTabs<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedTabsProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.selected]}
          >
            <Text
              variant="captionStrong"
              color={selected ? 'accent' : 'muted'}
              style={styles.label}
            >
              {option.label}
            </Text>
            <Badge count={option.count ?? 0} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.control,
    backgroundColor: colors.neutralFill,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    borderWidth: 3,
    borderColor: colors.neutralFill,
  },
  selected: {backgroundColor: colors.lifted},
  label: {flexShrink: 1, textAlign: 'center'},
}));
