import {clientsClaim} from 'workbox-core';
import {ExpirationPlugin} from 'workbox-expiration';
import {createHandlerBoundToURL, precacheAndRoute} from 'workbox-precaching';
import {NavigationRoute, registerRoute} from 'workbox-routing';
import {CacheFirst} from 'workbox-strategies';
import {PHOTO_CACHE} from '../../src/components/photoCache/types';

declare const self: ServiceWorkerGlobalScope;

const PAGES_OF_THE_SERVER = /^\/(api|legal|share)\//;
const KEPT_PHOTOS = {maxEntries: 400, maxAgeSeconds: 14 * 24 * 60 * 60, purgeOnQuotaError: true};

precacheAndRoute(self.__WB_MANIFEST);
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), {denylist: [PAGES_OF_THE_SERVER]}),
);

registerRoute(
  ({sameOrigin, url}) => sameOrigin && url.pathname.startsWith('/api/photos/'),
  new CacheFirst({
    cacheName: PHOTO_CACHE,
    // This cache is erased at sign-out, which the browser's own cannot be.
    fetchOptions: {cache: 'no-store'},
    plugins: [
      // The query is a signature that changes daily; the path names the photo.
      {cacheKeyWillBeUsed: async ({request}) => request.url.replace(/\?.*/, '')},
      new ExpirationPlugin(KEPT_PHOTOS),
    ],
  }),
);

void self.skipWaiting();
clientsClaim();
