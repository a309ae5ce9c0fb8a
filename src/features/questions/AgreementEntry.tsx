import type {ReactNode} from 'react';
import type {MemberDetail} from '#contract/members/endpoints';
import {ListRow, RowGroup} from '../../components';
import {useNavigate, useTexts} from '../../hooks';

/** On a profile, the way to the comparison. Nothing, for a member who has answered no question. */
export function AgreementEntry({member}: {member: MemberDetail}): ReactNode {
  const t = useTexts('questions');
  const {open} = useNavigate();
  const {userId, displayName: name, agreement} = member;
  if (!agreement || agreement.compared + agreement.theirOthers === 0) return null;

  const {agreed, compared, theirOthers} = agreement;
  const words =
    compared === 0
      ? {title: t('theirOthers', {name, count: theirOthers}), subtitle: t('answerToSee')}
      : {
          title: t('agree', {agreed, compared}),
          subtitle: agreed < compared ? t('toTalk', {count: compared - agreed}) : t('seeAnswers'),
        };
  return (
    <RowGroup>
      <ListRow {...words} onPress={() => open('Comparison', {userId})} />
    </RowGroup>
  );
}
