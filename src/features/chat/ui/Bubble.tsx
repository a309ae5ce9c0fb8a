import type {ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles, radius, space, Text} from '../../../components';

interface BubbleProps {
  text: string;
  /** For screen readers, which cannot tell the side that it is on. */
  author: string;
  isOwn: boolean;
  /** The last bubble of a run points at its writer. */
  hasTail: boolean;
  isFailed?: boolean;
}

export function Bubble({text, author, isOwn, hasTail, isFailed}: BubbleProps): ReactNode {
  const styles = useStyles();
  const isFilled = isOwn && !isFailed;
  return (
    <View
      role="group"
      testID="message"
      aria-label={author}
      accessible
      accessibilityValue={{text}}
      style={[
        styles.bubble,
        isOwn && styles.own,
        isFilled && styles.filled,
        isFailed && styles.failed,
        hasTail && (isOwn ? styles.ownTail : styles.theirTail),
      ]}
    >
      <Text selectable color={isFilled ? 'onAccent' : 'text'}>
        {text}
      </Text>
    </View>
  );
}

const TAIL_RADIUS = 6;

const useStyles = makeStyles(colors => ({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '84%',
    marginBottom: space.xs,
    paddingHorizontal: 14,
    paddingVertical: space.sm + 2,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  own: {alignSelf: 'flex-end'},
  filled: {borderColor: colors.accent, backgroundColor: colors.accent},
  failed: {borderColor: colors.danger},
  ownTail: {borderBottomRightRadius: TAIL_RADIUS},
  theirTail: {borderBottomLeftRadius: TAIL_RADIUS},
}));
