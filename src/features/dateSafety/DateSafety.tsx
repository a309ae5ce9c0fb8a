import CarFront from 'lucide-react-native/icons/car-front';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Eye from 'lucide-react-native/icons/eye';
import Flag from 'lucide-react-native/icons/flag';
import UsersRound from 'lucide-react-native/icons/users-round';
import type {ReactNode} from 'react';
import type {DateView} from '#contract/dates/views';
import {Button, ListRow, RowGroup, Section} from '../../components';
import {useNavigate, useNow, useTexts} from '../../hooks';
import {progressOf} from '../dates';
import {Afterwards} from './Afterwards';
import {TrustedPerson} from './TrustedPerson';

const ADVICE = [
  ['advicePublic', UsersRound],
  ['adviceTravel', CarFront],
  ['adviceDrink', Eye],
  ['adviceLeave', DoorOpen],
] as const;

export function DateSafety({date}: {date: DateView}): ReactNode {
  const t = useTexts('dateSafety');
  const {open} = useNavigate();
  const {status} = progressOf(date, useNow());
  const {partner, conversationId, safety} = date;
  return (
    <>
      {(status === 'accepted' || safety?.share) && <TrustedPerson date={date} />}
      {status === 'done' && <Afterwards date={date} />}
      {(status === 'proposed' || status === 'accepted') && (
        <Section title={t('advice')}>
          <RowGroup>
            {ADVICE.map(([advice, icon]) => (
              <ListRow key={advice} icon={icon} title={t(advice)} />
            ))}
          </RowGroup>
        </Section>
      )}
      <Button
        variant="quiet"
        icon={Flag}
        label={t('report')}
        onPress={() => open('Report', {userId: partner.userId, conversationId})}
      />
    </>
  );
}
