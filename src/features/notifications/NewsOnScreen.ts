import {useEffect} from 'react';
import {getWaitingNews, markNewsSeen} from '#contract/notifications/endpoints';
import {useForeground, useQuery} from '../../hooks';
import {call} from '../../services/http';
import {useCurrentPath} from './useCurrentPath';

/** Keeps out of the member's next mail what they have looked at. A list shows what is under it. */
export function NewsOnScreen(): null {
  const waiting = useQuery(getWaitingNews, {}).data;
  const path = useCurrentPath();
  const foreground = useForeground();

  useEffect(() => {
    if (!waiting || !foreground || !path) return;
    const links = waiting.links.filter(link => link === path || link.startsWith(`${path}/`));
    if (links.length > 0) void call(markNewsSeen, {body: {links}});
  }, [waiting, path, foreground]);

  return null;
}
