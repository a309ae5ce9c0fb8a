import type {ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles, radius, useColors, type ColorName} from './theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  share: number;
  label: string;
  color?: ColorName;
}

export function ProgressBar({share, label, color = 'accent'}: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const percent = Math.round(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={{flex: 1, width: `${percent}%`, backgroundColor: colors[color]}} />
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  track: {
    height: 6,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colors.divider,
  },
}));
