import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {ChoiceField} from '#contract/discovery/choices';
import {Card, Checkbox, ChipGroup, Column, space, SwitchRow} from '../../components';
import {useProfile} from '../profile';
import {useFilterWording} from '../search';
import {useTexts} from './texts';

export interface Acceptance {
  accepted: string[];
  acceptUnanswered: boolean;
}

interface QuestionProps {
  field: ChoiceField;
  /** Undefined accepts everyone. */
  value: Acceptance | undefined;
  onChange: (value: Acceptance | undefined) => void;
}

export function Question({field, value, onChange}: QuestionProps): ReactNode {
  const t = useTexts();
  const {titleOf, answersTo} = useFilterWording();
  const own = useProfile()[field];
  const likeMine = {accepted: own ? [own] : [], acceptUnanswered: true};
  return (
    <Card flush>
      <SwitchRow
        label={titleOf(field)}
        hint={t(value ? 'onlyThese' : 'anyAnswer')}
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
            error={value.accepted.length === 0 ? t('chooseOne') : undefined}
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
