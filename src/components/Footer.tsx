import type {ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles, space} from './theme';

/** The buttons under the scrolling part of a screen or sheet. */
export function Footer({children}: {children: ReactNode}): ReactNode {
  const styles = useStyles();
  return !!children && <View style={styles.footer}>{children}</View>;
}

const useStyles = makeStyles(colors => ({
  footer: {
    paddingHorizontal: space.edge,
    paddingVertical: space.md,
    gap: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
