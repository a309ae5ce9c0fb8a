import type {DateView} from '#contract/dates/views';
import {useToast} from '../../components';
import type {Result} from '../../services/http';
import {showDate} from './dateCache';

/** Shows the date that a call returned, or says why the call failed. */
export function useSettle(): (result: Result<DateView>) => DateView | undefined {
  const toast = useToast();
  return ({data, error}) => {
    if (error) toast(error.message);
    else showDate(data);
    return data;
  };
}
