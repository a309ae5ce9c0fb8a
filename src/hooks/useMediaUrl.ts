import {apiOrigin} from '../services/device';

/** Media addresses may be relative to the server, which a phone cannot work out by itself. */
export function useMediaUrl(url: string | undefined): string | undefined {
  return url?.startsWith('/') ? apiOrigin + url : url;
}
