import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useEffect, useEffectEvent, type ReactNode} from 'react';
import {listNotices, markNoticesRead, type Notice} from '#contract/safety/notices';
import {Button, EmptyState, PagedList, Row, Screen} from '../../components';
import {useList, useNavigate} from '../../hooks';
import {call, refresh} from '../../services/http';
import {useMe} from '../session';
import {NoticeCard} from './NoticeCard';
import {useTexts} from './texts';

function NextSteps({notice}: {notice: Notice}) {
  const t = useTexts();
  const {open} = useNavigate();
  const {profile} = useMe();
  const {id, kind, appeal, aboutUserId} = notice;
  const steps = [
    appeal === 'possible' &&
      profile && {label: t('editProfile'), onPress: () => open('EditProfile')},
    appeal === 'possible' && {label: t('appeal'), onPress: () => open('Appeal', {noticeId: id})},
    kind === 'selfie_rejected' && {label: t('tryAgain'), onPress: () => open('Verification')},
    aboutUserId && {
      label: t('openConversation'),
      onPress: () => open('Conversation', {userId: aboutUserId}),
    },
  ].filter(step => !!step);
  if (steps.length === 0) return null;

  return (
    <Row wrap>
      {steps.map((step, index) => (
        <Button key={step.label} compact variant={index === 0 ? 'secondary' : 'quiet'} {...step} />
      ))}
    </Row>
  );
}

function renderNotice(notice: Notice) {
  return (
    <NoticeCard notice={notice} isNew={!notice.read}>
      <NextSteps notice={notice} />
    </NoticeCard>
  );
}

/** Notices keep their "New" mark for as long as the screen is open. */
function useMarkRead(notices: Notice[] = []) {
  const unread = notices.filter(notice => !notice.read).map(notice => notice.id);
  const mark = useEffectEvent(
    () => unread.length > 0 && call(markNoticesRead, {body: {ids: unread}}),
  );
  useEffect(() => void mark(), [unread.length]);
  useEffect(() => () => refresh(listNotices), []);
}

export function NoticeList(): ReactNode {
  const t = useTexts();
  const list = useList(listNotices, {}, {keep: 1});
  useMarkRead(list.items);
  return (
    <Screen title={t('title')} scroll={false}>
      <PagedList
        list={list}
        shape="cards"
        keyOf={notice => notice.id}
        renderItem={renderNotice}
        empty={
          <EmptyState icon={ShieldCheck} title={t('emptyTitle')} message={t('emptyMessage')} />
        }
      />
    </Screen>
  );
}
