import {sql} from 'kysely';
import {findReceipt, getHealth, getLiveness, getOpenApi} from '#contract/system/endpoints';
import {openApiDocument} from '../services/http/openApi.ts';
import {outcomeOf} from '../services/http/receipts.ts';
import {handle, type Route} from '../services/http/route.ts';
import {VERSION} from '../services/version.ts';

export function systemRoutes(others: Route[]): Route[] {
  let document: Promise<string> | undefined;
  const routes: Route[] = [
    handle(getLiveness, () => ({status: 'ok' as const})),
    handle(getHealth, async ({deps}) => {
      await sql`select 1`.execute(deps.db);
      return {status: 'ok' as const};
    }),
    handle(findReceipt, async ({deps, body}) => ({outcome: await outcomeOf(deps, body.key)})),
    handle(getOpenApi, () => {
      const endpoints = [...others, ...routes].map(route => route.endpoint);
      return (document ??= openApiDocument(endpoints, VERSION).then(JSON.stringify));
    }),
  ];
  return routes;
}
