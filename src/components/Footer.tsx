import {useLayoutEffect, type ReactNode} from 'react';
import {View} from 'react-native';
import {shieldLastTap} from './overlays/doubleTap';
import {makeStyles, space} from './theme';

/** The buttons under the scrolling part of a screen or sheet. */
export function Footer({children}: {children: ReactNode}): ReactNode {
  const styles = useStyles();
  const isShown = !!children;
  // Each step's button stands where the last one stood, and would take a double tap's second half.
  useLayoutEffect(() => {
    if (isShown) shieldLastTap();
  }, [isShown]);
  return isShown && <View style={styles.footer}>{children}</View>;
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
