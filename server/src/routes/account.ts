import {getMe, setLanguage} from '#contract/account/me';
import {changeLanguage, loadMe} from '../features/me/index.ts';
import type {Feature} from '../services/feature.ts';
import {handle, type Route} from '../services/http/route.ts';

export function accountRoutes(_features: Feature[]): Route[] {
  return [
    handle(getMe, ({deps, caller}) => loadMe(deps, caller.userId)),
    handle(setLanguage, ({deps, caller, body}) =>
      changeLanguage(deps, caller.userId, body.language),
    ),
  ];
}
