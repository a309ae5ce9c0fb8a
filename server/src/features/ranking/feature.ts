import {MINUTE_MS} from '#contract/common/calendar';
import type {Feature} from '../../services/feature.ts';
import {trimChangeLog} from './changeLog.ts';
import {liveIndex} from './liveIndex.ts';

export const feature: Feature = {
  jobs: [trimChangeLog],

  async start(deps, http) {
    const live = deps.use(liveIndex);
    await live.catchUp();
    // Otherwise a server that nobody asks would fall behind the trimming and have to reload.
    const timer = setInterval(() => {
      live.catchUp().catch((err: unknown) => deps.log.warn({err}, 'ranking index is behind'));
    }, MINUTE_MS).unref();
    http.addHook('onClose', () => clearInterval(timer));
  },
};
