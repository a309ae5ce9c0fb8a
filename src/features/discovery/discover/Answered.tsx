import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Compass from 'lucide-react-native/icons/compass';
import {useEffect, useRef, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {ANSWERED_COUNTED, countAnswered, listAnswered} from '#contract/discovery/endpoints';
import {EmptyState, Icon, Screen, space, Text, TOUCH_TARGET, Touchable} from '../../../components';
import {useList, useNavigate, useQuery, useTexts} from '../../../hooks';
import {refresh} from '../../../services/http';
import {MemberList} from './MemberList';

export function useAnsweredCount(): number {
  return useQuery(countAnswered, {}, {keep: 1}).data?.count ?? 0;
}

/** Stands for everyone who has left Discover by her answer, so that nobody seems to vanish. */
export function AnsweredLine({count}: {count: number}): ReactNode {
  const t = useTexts('discover');
  const {open} = useNavigate();
  if (count === 0) return null;
  return (
    <Touchable onPress={() => open('Answered')} style={styles.line}>
      <Text variant="caption" color="muted" style={styles.label}>
        {count > ANSWERED_COUNTED
          ? t('answeredOver', {most: ANSWERED_COUNTED})
          : t('answered', {count})}
      </Text>
      <Icon icon={ChevronRight} size={16} color="muted" />
    </Touchable>
  );
}

export function Answered(): ReactNode {
  const t = useTexts('discover');
  const list = useList(listAnswered, {}, {keep: 1});

  // A long Discover keeps its place, and so would not bring back whom she took her answer from.
  const undone = list.items?.some(card => !card.choice && !card.wroteTo);
  const wasUndone = useRef(undone);
  useEffect(() => {
    if (undone && !wasUndone.current) refresh('ranking');
    wasUndone.current = undone;
  }, [undone]);

  return (
    <Screen title={t('answeredTitle')} scroll={false} wide>
      <MemberList
        list={list}
        header={<Text color="muted">{t('answeredHint')}</Text>}
        empty={<EmptyState icon={Compass} title={t('noAnswers')} message={t('noAnswersHint')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: TOUCH_TARGET,
  },
  label: {flexShrink: 1},
});
