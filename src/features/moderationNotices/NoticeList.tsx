import {useIsFocused} from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useEffect, useEffectEvent, useState, type ReactNode} from 'react';
import {listNotices, markNoticesRead, type Notice} from '#contract/moderationNotices/endpoints';
import {Button, EmptyState, PagedList, Row, Screen} from '../../components';
import {useForeground, useList, useNavigate, useOnline, useTexts} from '../../hooks';
import {call} from '../../services/http';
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

/** Marks what is in front of the member as read. Returns the ids that were new on this visit. */
function useMarkRead(notices: Notice[] = []): string[] {
  const unread = notices.filter(notice => !notice.read).map(notice => notice.id);
  const [fresh, setFresh] = useState(unread);
  if (unread.some(id => !fresh.includes(id))) setFresh([...new Set([...fresh, ...unread])]);

  const canMark = [useIsFocused(), useForeground(), useOnline()].every(Boolean);
  const mark = useEffectEvent(() => {
    if (canMark && unread.length > 0) void call(markNoticesRead, {body: {ids: unread}});
  });
  const unreadKey = unread.join();
  useEffect(() => mark(), [unreadKey, canMark]);
  return fresh;
}

export function NoticeList(): ReactNode {
  const t = useTexts('moderationNotices');
  const list = useList(listNotices, {}, {keep: 1});
  const fresh = useMarkRead(list.items);
  return (
    <Screen title={t('title')} scroll={false}>
      <PagedList
        list={list}
        shape="textCards"
        keyOf={notice => notice.id}
        renderItem={notice => (
          <NoticeCard notice={notice} isNew={fresh.includes(notice.id)}>
            <NextSteps notice={notice} />
          </NoticeCard>
        )}
        empty={
          <EmptyState icon={ShieldCheck} title={t('emptyTitle')} message={t('emptyMessage')} />
        }
      />
    </Screen>
  );
}
