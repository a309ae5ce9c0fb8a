import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {ChoiceField} from '#contract/discovery/choices';
import {Card, Checkbox, ChipGroup, Column, space, SwitchRow} from '../../components';
import {useTexts} from '../../hooks';
import {useProfile} from '../auth';
import {useFilterWording} from '../discovery';

interface Acceptance {
  accepted: string[];
  acceptUnanswered: boolean;
}

interface QuestionProps {
  field: ChoiceField;
  /** Undefined accepts everyone. */
  value: Acceptance | undefined;
  onChange: (value: Acceptance | undefined) => void;
}

const hintOn = ({accepted}: Acceptance) => (accepted.length > 0 ? 'onlyThese' : 'chooseSome');

export function Question({field, value, onChange}: QuestionProps): ReactNode {
  const t = useTexts('dealBreakers');
  const {titleOf, answersTo} = useFilterWording();
  const profile = useProfile();
  // A member's own height says nothing of whom they would accept.
  const own = field === 'heightRange' ? null : profile[field];
  const likeMine = {accepted: [own ?? []].flat(), acceptUnanswered: true};
  return (
    <Card flush>
      <SwitchRow
        label={titleOf(field)}
        hint={t(value ? hintOn(value) : 'anyAnswer')}
        value={value !== undefined}
        onChange={on => onChange(on ? likeMine : undefined)}
      />
      {value && (
        <Column gap="sm" style={styles.answers}>
          <ChipGroup
            label={titleOf(field)}
            hideLabel
            options={answersTo(field)}
            value={value.accepted}
            onChange={accepted => onChange({...value, accepted})}
          />
          {/* Every member has a goal. */}
          {field !== 'goal' && (
            <Checkbox
              label={t('unanswered')}
              value={value.acceptUnanswered}
              onChange={acceptUnanswered => onChange({...value, acceptUnanswered})}
            />
          )}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({answers: {paddingHorizontal: space.lg, paddingBottom: space.md}});
