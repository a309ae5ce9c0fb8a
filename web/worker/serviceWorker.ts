import {clientsClaim} from 'workbox-core';
import {ExpirationPlugin} from 'workbox-expiration';
import {createHandlerBoundToURL, precacheAndRoute} from 'workbox-precaching';
import {NavigationRoute, registerRoute} from 'workbox-routing';
import {Strategy, type StrategyHandler} from 'workbox-strategies';
import {PHOTO_CACHE} from '../../src/components/photoCache/types';

declare const self: ServiceWorkerGlobalScope;

const PAGES_OF_THE_SERVER = /^\/(api|legal|share)\//;
const KEPT_PHOTOS = {maxEntries: 400, maxAgeSeconds: 14 * 24 * 60 * 60, purgeOnQuotaError: true};

/** On a poor connection a kept photo is shown without waiting for the server's word. */
const PATIENCE_MS = 1500;

/** The query is a signature that changes daily; the path names the photo. */
const keyOf = ({url}: Request) => url.replace(/\?.*/, '');

/** Downloads a photo once, but asks each time whether it was taken down, and then erases it. */
class WhileStillServed extends Strategy {
  protected async _handle(request: Request, handler: StrategyHandler): Promise<Response> {
    const kept = await handler.cacheMatch(request);
    const answer = handler.waitUntil(this.ask(request, handler, kept));
    if (!kept) return answer;
    const late = new Promise<Response>(resolve => setTimeout(resolve, PATIENCE_MS, kept));
    return Promise.race([answer, late]);
  }

  private async ask(
    request: Request,
    handler: StrategyHandler,
    kept?: Response,
  ): Promise<Response> {
    const etag = kept?.headers.get('etag');
    const response = await fetch(request.url, {
      // Our cache is erased at sign-out, which the browser's own cannot be.
      cache: 'no-store',
      headers: etag ? {'if-none-match': etag} : {},
    }).catch(() => Response.error());

    if (response.ok) await handler.cachePut(request, response.clone());
    else if (response.status === 404) await (await caches.open(PHOTO_CACHE)).delete(keyOf(request));
    else if (kept) return kept;
    return response;
  }
}

precacheAndRoute(self.__WB_MANIFEST);
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), {denylist: [PAGES_OF_THE_SERVER]}),
);

registerRoute(
  ({sameOrigin, url}) => sameOrigin && url.pathname.startsWith('/api/photos/'),
  new WhileStillServed({
    cacheName: PHOTO_CACHE,
    plugins: [
      {cacheKeyWillBeUsed: async ({request}) => keyOf(request)},
      new ExpirationPlugin(KEPT_PHOTOS),
    ],
  }),
);

void self.skipWaiting();
clientsClaim();
