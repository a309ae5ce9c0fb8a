import Gem from 'lucide-react-native/icons/gem';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type {ReactNode} from 'react';
import {COIN_COSTS} from '#contract/billing/rules';
import {getThread} from '#contract/chat/endpoints';
import {dateErrors} from '#contract/dates/errors';
import {NOTE_LENGTH} from '#contract/dates/rules';
import type {DateView} from '#contract/dates/views';
import {barrierOf} from '#contract/requests/barrier';
import {
  Banner,
  bind,
  Button,
  Column,
  DateTimePicker,
  FieldError,
  ListRow,
  Loaded,
  Screen,
  Skeleton,
  space,
  SubmitButton,
  SwitchRow,
  TextInput,
  useDiscardGuard,
  type Binding,
} from '../../components';
import {useFormats, useNavigate, useNow, useQuery, useSay, useTexts} from '../../hooks';
import {MemberAvatar, useMemberName} from '../members';
import {usePremium} from '../billing';
import {useMe} from '../auth';
import {useDate, useDates} from './dateCache';
import {hasClosed, useProposalForm} from './useProposalForm';

interface FormProps {
  userId: string;
  countered?: DateView;
}

/** Who it is for, and whatever would make the server refuse, said before anything is typed. */
function Recipient({userId, countered}: FormProps) {
  const t = useTexts('dates');
  const common = useTexts('common');
  const say = useSay();
  const nameOf = useMemberName();
  const {open} = useNavigate();
  const {dayAndTime} = useFormats();
  const {isPremium} = usePremium();
  const thread = useQuery(getThread, countered ? null : {params: {userId}});
  const partner = countered?.partner ?? thread.data?.partner;
  const barrier = thread.data && barrierOf(thread.data);
  const now = useNow();
  const closed = countered && hasClosed(countered, now);
  const replaced = closed ? undefined : countered;
  const waiting = useDates('pending').items?.find(date => date.partner.userId === userId);
  return (
    <Column gap="sm">
      {partner && (
        <ListRow
          flush
          leading={<MemberAvatar member={partner} size={32} />}
          title={nameOf(partner)}
          subtitle={replaced && t('insteadOf', {when: dayAndTime(replaced.startsAt)})}
        />
      )}
      {!partner && !thread.error && <Skeleton width="40%" height={32} marginVertical={space.md} />}
      {!partner && thread.error && (
        <Banner
          title={t('recipientNotLoaded')}
          message={thread.error.message}
          action={{label: common('retry'), onPress: thread.refetch}}
        />
      )}
      {closed && <Banner message={t('closedMeanwhile')} />}
      {barrier && <Banner message={say(barrier)} />}
      {!isPremium && !barrier && (
        <Banner
          icon={Gem}
          message={t('needsPremium')}
          action={{label: t('seePremium'), onPress: () => open('Premium')}}
        />
      )}
      {waiting && !replaced && waiting.id !== countered?.id && (
        <Banner
          icon={Hourglass}
          message={say(dateErrors.date_open)}
          action={{label: t('seeProposal'), onPress: () => open('Date', {dateId: waiting.id})}}
        />
      )}
    </Column>
  );
}

function Highlight({error, ...toggle}: Binding<boolean>) {
  const t = useTexts('dates');
  const {open} = useNavigate();
  const {coins} = useMe();
  const cost = COIN_COSTS.highlight_date;
  return (
    <Column gap="sm">
      <SwitchRow
        flush
        label={t('highlight')}
        hint={t('highlightHint', {cost, coins})}
        {...toggle}
      />
      <FieldError message={error} />
      {toggle.value && coins < cost && (
        <Button
          compact
          variant="secondary"
          label={t('getCoins')}
          onPress={() => open('Premium', {first: 'coins'})}
        />
      )}
    </Column>
  );
}

function ProposalForm({userId, countered}: FormProps) {
  const t = useTexts('dates');
  const common = useTexts('common');
  const now = useNow();
  const form = useProposalForm(userId, countered);
  useDiscardGuard(form.dirty && !form.isSubmitting);
  const {error: startError, ...start} = bind(form, 'startsAt');

  return (
    <Screen
      title={t(countered ? 'counter' : 'propose')}
      footer={<SubmitButton form={form} label={t('send')} />}
    >
      <Recipient userId={userId} countered={countered} />
      <DateTimePicker mode="date" label={t('day')} minimum={now} {...start} />
      <DateTimePicker mode="time" label={t('time')} error={startError} {...start} />
      <TextInput label={t('place')} hint={t('placeHint')} {...bind(form, 'place')} />
      <TextInput
        label={t('note')}
        aside={form.values.note ? undefined : common('optional')}
        multiline
        limit={NOTE_LENGTH.max}
        style={{minHeight: 84}}
        {...bind(form, 'note')}
      />
      <Highlight {...bind(form, 'highlighted')} />
    </Screen>
  );
}

export function ProposeDate({userId, counterTo}: {userId: string; counterTo?: string}): ReactNode {
  const t = useTexts('dates');
  const countered = useDate(counterTo);
  if (!counterTo || countered.data)
    return <ProposalForm userId={userId} countered={countered.data} />;
  return (
    <Screen title={t('counter')}>
      <Loaded query={countered}>{() => null}</Loaded>
    </Screen>
  );
}
