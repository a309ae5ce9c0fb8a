import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {checkInState, shareExpiry} from '#contract/dateSafety/endpoints';
import {Column, COLUMN_WIDTH, space} from '../../components';
import {useNow} from '../../hooks';
import {useAwaitingCheckIn} from '../dates';
import {CheckIn} from './CheckIn';

/** Stays in view for as long as a trusted person's page says that the member is overdue. */
export function OverdueCheckIn(): ReactNode {
  const now = useNow();
  // Under the date's own page it would be announced twice.
  const focused = useIsFocused();
  const overdue = useAwaitingCheckIn().find(({startsAt, safety}) => {
    const start = new Date(startsAt);
    const isShared = safety?.share && now < shareExpiry(start);
    return isShared && checkInState(start, !!safety.checkedInAt, now) === 'overdue';
  });
  if (!overdue || !focused) return null;
  return (
    <Column gap="sm" style={styles.panel}>
      <CheckIn key={overdue.id} date={overdue} />
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: space.edge,
    paddingVertical: space.md,
  },
});
