import {useEffect} from 'react';
import {useNow} from '../../../hooks';
import {refresh} from '../../../services/http';
import {usePremium} from './usePremium';

/** No event says that time has run out, so the app asks once it thinks so. */
export function ExpiryWatch(): null {
  const {expiresAt} = usePremium();
  const now = useNow();
  const overdueAt = expiresAt && new Date(expiresAt) <= now ? now : null;
  useEffect(() => {
    if (overdueAt) refresh('me');
  }, [overdueAt]);
  return null;
}
