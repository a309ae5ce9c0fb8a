import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {MemberDetail} from '#contract/members/endpoints';
import {overlapOf, SCORE_WEIGHTS, type ScorePart} from '#contract/members/score';
import {Column, ProgressBar, Row, Text} from '../../../../components';
import {useTexts} from '../../../../hooks';
import {useProfile} from '../../../auth';

const PARTS = Object.keys(SCORE_WEIGHTS) as ScorePart[];

export function ScoreParts({member}: {member: MemberDetail}): ReactNode {
  const t = useTexts('memberDetail');
  const viewer = useProfile();
  // Values, interests and a goal are required of every profile.
  const unanswered = overlapOf(viewer, member).viewsBothAnswered === 0 ? 'views' : null;
  return (
    <>
      {PARTS.map(part => {
        const [points, max] = [member.scoreParts[part], SCORE_WEIGHTS[part]];
        const answered = part !== unanswered;
        return (
          <Column key={part} gap="xs">
            <Row wrap justify="space-between" aria-hidden={answered}>
              <Text variant="label">{t(part)}</Text>
              <Text variant="caption" color="muted" style={styles.points}>
                {answered ? `${points} / ${max}` : t('notAnswered')}
              </Text>
            </Row>
            {answered && (
              <ProgressBar
                share={points / max}
                color="shared"
                label={t('points', {part: t(part), points, max})}
              />
            )}
          </Column>
        );
      })}
      <Text variant="caption" color="muted">
        {t('scoreHint')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({points: {fontVariant: ['tabular-nums']}});
