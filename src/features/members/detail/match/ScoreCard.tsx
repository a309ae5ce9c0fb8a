import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {MemberDetail} from '#contract/members/endpoints';
import {SCORE_WEIGHTS, type ScorePart} from '#contract/members/score';
import {Card, Column, ProgressBar, Row, Text} from '../../../../components';
import {useTexts} from '../../../../hooks';

const PARTS = Object.keys(SCORE_WEIGHTS) as ScorePart[];

export function ScoreCard({member: {score, scoreParts}}: {member: MemberDetail}): ReactNode {
  const t = useTexts('memberDetail');
  return (
    <Card>
      <Row wrap justify="space-between" align="baseline">
        <Text variant="heading" level={2}>
          {t('share')}
        </Text>
        <Text variant="name" color="shared">
          {score}%
        </Text>
      </Row>
      <Column gap="sm">
        {PARTS.map(part => {
          const [points, max] = [scoreParts[part], SCORE_WEIGHTS[part]];
          return (
            <Row key={part} wrap>
              <Text aria-hidden variant="caption" style={styles.name}>
                {t(part)}
              </Text>
              <Row style={styles.measure}>
                <View style={styles.bar}>
                  <ProgressBar
                    share={points / max}
                    color="shared"
                    label={t('points', {part: t(part), points, max})}
                  />
                </View>
                <Text aria-hidden variant="caption" color="muted" style={styles.points}>
                  {points} / {max}
                </Text>
              </Row>
            </Row>
          );
        })}
      </Column>
      <Text variant="tiny" color="muted">
        {t('scoreHint')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  name: {minWidth: 112},
  measure: {flexGrow: 1, flexBasis: 140},
  bar: {flex: 1},
  points: {minWidth: 54, textAlign: 'right', fontVariant: ['tabular-nums']},
});
