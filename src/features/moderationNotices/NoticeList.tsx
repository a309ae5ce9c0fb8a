import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useEffect, useEffectEvent, useRef, type ReactNode} from 'react';
import {listNotices, markNoticesRead, type Notice} from '#contract/moderationNotices/endpoints';
import {Button, EmptyState, PagedList, Row, Screen} from '../../components';
import {useList, useNavigate, useOnline, useTexts} from '../../hooks';
import {call, refresh} from '../../services/http';
import {useMe} from '../auth';
import {NoticeCard} from './NoticeCard';

function NextSteps({notice}: {notice: Notice}) {
  const t = useTexts('moderationNotices');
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
  const online = useOnline();
  const marking = useRef<Promise<unknown>>(undefined);
  const mark = useEffectEvent(() => {
    if (online && unread.length > 0) marking.current = call(markNoticesRead, {body: {ids: unread}});
  });
  // Reloading before the server has them as read would leave the badge on.
  const reload = useEffectEvent(() => marking.current?.then(() => refresh(listNotices)));
  const unreadKey = unread.join();
  useEffect(() => mark(), [unreadKey, online]);
  useEffect(() => () => void reload(), []);
}

export function NoticeList(): ReactNode {
  const t = useTexts('moderationNotices');
  const list = useList(listNotices, {}, {keep: 1});
  useMarkRead(list.items);
  return (
    <Screen title={t('title')} scroll={false}>
      <PagedList
        list={list}
        shape="textCards"
        keyOf={notice => notice.id}
        renderItem={renderNotice}
        empty={
          <EmptyState icon={ShieldCheck} title={t('emptyTitle')} message={t('emptyMessage')} />
        }
      />
    </Screen>
  );
}
