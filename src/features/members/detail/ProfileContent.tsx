import {Fragment, type ReactNode} from 'react';
import type {LikedPart} from '#contract/likes/views';
import type {MemberDetail} from '#contract/members/endpoints';
import type {PublicContent} from '#contract/profile/views';
import {Card, Column, Row, Section, Text} from '../../../components';
import {useTexts} from '../../../hooks';
import {Quote} from '../Quote';
import {AfterPaint} from './AfterPaint';
import {Facts} from './Facts';
import {ProfilePhoto} from './ProfilePhoto';
import {Tags} from './Tags';

export interface ProfileContentProps {
  profile: PublicContent;
  photos: MemberDetail['photos'];
  /** Whose choices are marked as shared. */
  viewer?: PublicContent;
  /** A button for each photo and answer, and one for the values. */
  beside?: (part: LikedPart) => ReactNode;
  /** What the two have in common. It follows the member's first words. */
  shared?: ReactNode;
}

/** All that a member has written or chosen, with each photo after the first between two parts of it. */
export function ProfileContent({
  profile,
  photos,
  viewer,
  beside,
  shared,
}: ProfileContentProps): ReactNode {
  const t = useTexts('memberDetail');
  const {bio, gender, values, interests} = profile;
  const [firstAnswer, ...answers] = profile.prompts.map(({prompt, answer}) => (
    <Card key={prompt}>
      <Row>
        <Column grow accessible>
          <Quote prompt={prompt} text={answer} gender={gender} />
        </Column>
        {beside?.({kind: 'prompt', prompt, answer})}
      </Row>
    </Card>
  ));
  const parts = [
    ...answers,
    <Section key="values" title={t('values')}>
      <Row>
        <Column grow>
          <Tags ids={values} labelOf={id => `catalogue:value.${id}`} shared={viewer?.values} />
        </Column>
        {values[0] && beside?.({kind: 'value', value: values[0]})}
      </Row>
    </Section>,
    <Section key="interests" title={t('interests')}>
      <Tags ids={interests} labelOf={id => `catalogue:interest.${id}`} shared={viewer?.interests} />
    </Section>,
    <Facts key="facts" profile={profile} viewer={viewer} />,
  ];
  const photoAt = (index: number) => {
    const photo = photos[index];
    return (
      photo && (
        <ProfilePhoto
          key={photo.id}
          photos={photos}
          index={index}
          button={beside?.({kind: 'photo', photo})}
        />
      )
    );
  };

  return (
    <>
      {firstAnswer}
      {!!bio && <Text>{bio}</Text>}
      {shared}
      <AfterPaint>
        {parts.map((part, index) => (
          <Fragment key={part.key}>
            {photoAt(index + 1)}
            {part}
          </Fragment>
        ))}
        {photos.map((_, index) => index > parts.length && photoAt(index))}
      </AfterPaint>
    </>
  );
}
