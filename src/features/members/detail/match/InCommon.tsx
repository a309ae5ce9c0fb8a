import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import type {MemberDetail} from '#contract/members/endpoints';
import {
  Icon,
  makeStyles,
  radius,
  Sheet,
  space,
  Text,
  TOUCH_TARGET,
  Touchable,
} from '../../../../components';
import {useTexts} from '../../../../hooks';
import {useSharedSentence} from '../../sharedSentence';
import {useInCommon} from '../../wording';
import {ScoreParts} from './ScoreParts';

/** What the two share, in words. The score's parts are one tap away. */
export function InCommon({member}: {member: MemberDetail}): ReactNode {
  const t = useTexts('memberDetail');
  const styles = useStyles();
  const sentence = useSharedSentence(member);
  const score = useInCommon(member);
  const [counting, setCounting] = useState(false);
  return (
    <View style={styles.panel}>
      <Text variant="captionStrong" color="shared" level={2}>
        {t('share')}
      </Text>
      <Text>{sentence}</Text>
      <Touchable onPress={() => setCounting(true)} style={styles.score}>
        <Text variant="captionStrong" color="shared" style={styles.label}>
          {score} · {t('howCounted')}
        </Text>
        <Icon icon={ChevronRight} size={16} color="shared" />
      </Touchable>
      {counting && (
        <Sheet visible title={score} onClose={() => setCounting(false)}>
          <ScoreParts member={member} />
        </Sheet>
      )}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  panel: {
    padding: space.lg,
    paddingBottom: space.xs,
    gap: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.sharedFill,
  },
  score: {flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: TOUCH_TARGET},
  label: {flexShrink: 1},
}));
