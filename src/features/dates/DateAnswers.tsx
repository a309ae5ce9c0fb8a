import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {DateView} from '#contract/dates/views';
import {Button, Column, Row} from '../../components';
import {useNavigate, useOnline, useTexts} from '../../hooks';
import {usePremium} from '../billing';
import type {DateProgress} from './progress';
import {useAnswers} from './useAnswers';

/** The buttons of an open proposal: the recipient's three answers, or the proposer's way out. */
export function DateAnswers({date, progress}: {date: DateView; progress: DateProgress}): ReactNode {
  const t = useTexts('dates');
  const {open} = useNavigate();
  const {isPremium} = usePremium();
  const {answer, sending} = useAnswers(date.id);
  const disabled = !useOnline();
  const does = (action: Parameters<typeof answer>[0]) => ({
    disabled,
    busy: sending === action,
    onPress: () => answer(action),
  });

  function counter() {
    if (!isPremium) return open('Premium');
    open('ProposeDate', {userId: date.partner.userId, counterTo: date.id});
  }

  if (progress.status !== 'proposed') return null;
  if (!progress.can('accept'))
    return <Button compact variant="quiet" label={t('withdraw')} {...does('withdraw')} />;
  return (
    <Column gap="xs">
      <Row wrap>
        <Button compact label={t('accept')} style={styles.half} {...does('accept')} />
        <Button
          compact
          variant="secondary"
          label={t('decline')}
          style={styles.half}
          {...does('decline')}
        />
      </Row>
      <Button compact variant="quiet" label={t('counter')} disabled={disabled} onPress={counter} />
    </Column>
  );
}

const styles = StyleSheet.create({half: {flexGrow: 1, minWidth: '45%'}});
