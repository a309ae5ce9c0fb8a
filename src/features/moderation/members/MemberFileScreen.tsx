import type {ReactNode} from 'react';
import {getMemberFile} from '#contract/moderation/members';
import {Loaded, Screen} from '../../../components';
import {useQuery, useTexts} from '../../../hooks';
import {CurrentProfile} from '../case/CaseBody';
import {MemberReports} from './DecidedReports';
import {AuditLog, History} from './History';
import {MemberHeading} from './MemberHeading';
import {WarningSigns} from './WarningSigns';
import {MemberNotes} from './Notes';
import {StandingActions} from './StandingActions';

export function MemberFileScreen({userId}: {userId: string}): ReactNode {
  const t = useTexts('moderationMember');
  return (
    <Screen title={t('file')} wide>
      <Loaded query={useQuery(getMemberFile, {params: {userId}})}>
        {member => (
          <>
            <MemberHeading member={member} />
            <StandingActions {...member} />
            <WarningSigns member={member} />
            <CurrentProfile member={member} />
            <MemberReports userId={userId} />
            <MemberNotes userId={userId} />
            <History member={member} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

export function MemberHistory({userId}: {userId: string}): ReactNode {
  const t = useTexts('moderationMember');
  return (
    <Screen title={t('history')} scroll={false}>
      <AuditLog userId={userId} />
    </Screen>
  );
}
