import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {answerLabel} from '#contract/catalogue/labels';
import {
  BACKGROUND_FIELDS,
  LIFE_PLAN_FIELDS,
  VIEW_FIELDS,
  type AnswerField,
} from '#contract/catalogue/ids';
import {changedFields, withCaptions, type ReviewedField} from '#contract/profile/content';
import {Button, Card, Column, Row, space, Tag, Text} from '../../../components';
import {useFormats, useNavigate, useSay, useTexts, useTownName} from '../../../hooks';
import {Tags} from '../../members';
import {PhotoTile, TileGrid} from '../../photos';
import {useProfile} from '../../auth';
import {useSoughtGenders} from '../useSoughtGenders';
import type {ProfilePart} from './parts';

function PartCard({part, children}: {part: ProfilePart; children: ReactNode}) {
  const t = useTexts('profileEditing');
  const {open} = useNavigate();
  return (
    <Card>
      <Row wrap justify="space-between" style={styles.heading}>
        <Text variant="heading" level={2}>
          {t(part)}
        </Text>
        <Button
          compact
          variant="quiet"
          label={t('edit')}
          aria-label={t('editPart', {part: t(part)})}
          onPress={() => open('EditProfile', {part})}
        />
      </Row>
      {children}
    </Card>
  );
}

interface EntryProps {
  label?: string;
  /** Others do not see this version of it yet. */
  changed?: boolean;
  /** The text stands in for an answer. */
  blank?: boolean;
  children: ReactNode;
}

function Entry({label, changed, blank, children}: EntryProps) {
  const t = useTexts('profileEditing');
  const rejected = useProfile().reviewStatus === 'rejected';
  return (
    <Column gap={changed || typeof children !== 'string' ? 'sm' : 'none'}>
      {(!!label || changed) && (
        <Row wrap>
          {!!label && (
            <Text variant="caption" color="muted">
              {label}
            </Text>
          )}
          {changed && rejected && <Tag label={t('rejected')} tone="danger" icon={CircleAlert} />}
          {changed && !rejected && (
            <Tag label={t('pending_review')} tone="notice" icon={Hourglass} />
          )}
        </Row>
      )}
      {typeof children === 'string' ? (
        <Text color={blank ? 'muted' : 'text'}>{children}</Text>
      ) : (
        children
      )}
    </Column>
  );
}

/** The member's latest answers part by part, with a mark on each that differs from the approved. */
export function Overview(): ReactNode {
  const t = useTexts('profileEditing');
  const formats = useFormats();
  const profile = useProfile();
  const label = useSay(profile.gender);
  const townName = useTownName();
  const sought = useSoughtGenders();
  const {approved, ageMin, ageMax, maxDistanceKm: km} = profile;
  const changes = approved ? changedFields(approved, profile) : [];
  const changed = (field: ReviewedField) => changes.includes(field);

  const entry = (
    field: 'displayName' | 'birthDate' | 'cityId' | 'gender' | 'goal' | 'values' | 'interests',
    value: ReactNode,
  ) => (
    <Entry label={t(field)} changed={changed(field)}>
      {value}
    </Entry>
  );
  const answers = (fields: AnswerField[]) =>
    fields.map(field => {
      const answer = profile[field];
      return (
        <Entry
          key={field}
          label={label(`catalogue:answerField.${field}`)}
          changed={changed(field)}
          blank={!answer}
        >
          {answer ? label(answerLabel(field, answer)) : t('unanswered')}
        </Entry>
      );
    });
  const fact = (
    field: 'occupation' | 'hometown' | 'heightCm' | 'languages',
    value?: string | null,
  ) => (
    <Entry label={label(`catalogue:answerField.${field}`)} changed={changed(field)} blank={!value}>
      {value || t('unanswered')}
    </Entry>
  );
  const {heightCm: cm, languages = []} = profile;
  const shownPhotos = withCaptions(profile.photos, approved?.captions);
  const preferences = [
    sought,
    t('ages', {ageMin, ageMax}),
    km === null ? t(profile.ownCountryOnly ? 'myCountry' : 'anywhere') : t('within', {km}),
  ];

  return (
    <>
      <PartCard part="photos">
        <TileGrid>
          {profile.photos.map((photo, index) => (
            <PhotoTile key={photo.id} photo={photo} number={index + 1} />
          ))}
        </TileGrid>
        {withCaptions(profile.photos, profile.captions).map(
          ({id, caption}, index) =>
            !!caption && (
              <Entry
                key={id}
                label={label({key: 'profileForm:caption', values: {number: index + 1}})}
                changed={!!approved && caption !== shownPhotos[index]?.caption}
              >
                {caption}
              </Entry>
            ),
        )}
      </PartCard>
      <PartCard part="about">
        {entry('displayName', profile.displayName)}
        {entry('birthDate', formats.calendarDate(profile.birthDate))}
        {entry('cityId', townName(profile.city))}
        {entry('gender', label(`catalogue:gender.${profile.gender}`))}
      </PartCard>
      <PartCard part="facts">
        {fact('occupation', profile.occupation)}
        {fact('hometown', profile.hometown)}
        {fact('heightCm', cm ? label({key: 'catalogue:centimetres', values: {cm}}) : null)}
        {answers(BACKGROUND_FIELDS)}
        {fact(
          'languages',
          languages.map(id => label(`catalogue:answer.languages.${id}`)).join(', '),
        )}
      </PartCard>
      <PartCard part="story">
        <Entry changed={changed('bio')} blank={!profile.bio}>
          {profile.bio ?? t('noBio')}
        </Entry>
      </PartCard>
      <PartCard part="tastes">
        {entry('values', <Tags ids={profile.values} labelOf={id => `catalogue:value.${id}`} />)}
        {entry(
          'interests',
          <Tags ids={profile.interests} labelOf={id => `catalogue:interest.${id}`} />,
        )}
      </PartCard>
      <PartCard part="seeking">
        {entry('goal', label(`catalogue:goal.${profile.goal}`))}
        <Entry label={t('preferences')}>{preferences.filter(Boolean).join(' · ')}</Entry>
      </PartCard>
      <PartCard part="views">{answers(VIEW_FIELDS)}</PartCard>
      <PartCard part="plans">{answers(LIFE_PLAN_FIELDS)}</PartCard>
      <PartCard part="prompts">
        {profile.prompts.length === 0 && <Entry blank>{t('unanswered')}</Entry>}
        {profile.prompts.map(({prompt, answer}) => (
          <Entry
            key={prompt}
            label={`${label(`catalogue:prompt.${prompt}`)}…`}
            changed={approved?.prompts.every(
              shown => shown.prompt !== prompt || shown.answer !== answer,
            )}
          >
            {answer}
          </Entry>
        ))}
      </PartCard>
    </>
  );
}

const styles = StyleSheet.create({heading: {marginVertical: -space.sm, marginRight: -space.md}});
