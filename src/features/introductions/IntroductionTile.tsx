import type {ReactNode} from 'react';
import type {Introduction} from '#contract/introductions/endpoints';
import {Card, Column, makeStyles, space, Text} from '../../components';
import {useTexts} from '../../hooks';
import {MemberAvatar, useInCommon} from '../members';

interface IntroductionTileProps {
  introduction: Introduction;
  onPress: () => void;
}

export function IntroductionTile({introduction, onPress}: IntroductionTileProps): ReactNode {
  const t = useTexts('introductions');
  const styles = useStyles();
  const {member, answer, mutual} = introduction;
  const inCommon = useInCommon(member);
  const state = answer && t(mutual ? 'mutual' : 'answered');
  return (
    <Card testID="introduction" onPress={onPress} style={[styles.tile, mutual && styles.mutual]}>
      <MemberAvatar member={member} size={56} />
      <Column gap="none" align="center" style={styles.words}>
        <Text variant="captionStrong" numberOfLines={1}>
          {member.displayName}
        </Text>
        <Text variant="tiny" color={answer && !mutual ? 'accent' : 'shared'} center>
          {state ?? inCommon}
        </Text>
      </Column>
    </Card>
  );
}

const useStyles = makeStyles(colors => ({
  tile: {
    flexGrow: 1,
    minWidth: 108,
    maxWidth: 180,
    alignItems: 'center',
    padding: space.sm,
    gap: space.xs,
  },
  mutual: {backgroundColor: colors.sharedFill, borderColor: colors.shared},
  words: {maxWidth: '100%'},
}));
