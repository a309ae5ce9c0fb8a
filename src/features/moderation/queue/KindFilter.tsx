import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {CASE_KINDS} from '#contract/moderation/views';
import {Chip, Row, space} from '../../../components';
import {useTexts} from '../../../hooks';
import {desk} from './deskState';
import type {Queue} from './useQueue';

/** The count of each kind of item, which also filters the list. */
export function KindFilter({queue: {firstPage}}: {queue: Queue}): ReactNode {
  const t = useTexts('moderation');
  const chosen = desk.useValue(state => state.kind);
  const kinds = CASE_KINDS.filter(kind => firstPage?.counts[kind] || kind === chosen);
  if (kinds.length === 0) return null;

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.filter}>
      <Row role="radiogroup" aria-label={t('show')} style={styles.chips}>
        {[null, ...kinds].map(kind => (
          <Chip
            key={kind}
            role="radio"
            label={kind ? `${t(kind)} · ${firstPage?.counts[kind] ?? 0}` : t('all')}
            selected={kind === chosen}
            onPress={() => desk.actions.filtered(kind)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  filter: {flexGrow: 0},
  chips: {paddingHorizontal: space.edge, paddingBottom: space.md},
});
