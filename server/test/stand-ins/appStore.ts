import {randomUUID} from 'node:crypto';
import {Environment} from '@apple/app-store-server-library';
import type {ProductId} from '#contract/billing/products';
import {createAuthority} from '../../demo/practiceStore/authority.ts';
import {buy, type Transaction} from '../../demo/practiceStore/books.ts';
import {
  answerApi,
  notification,
  signed,
  simulatedEnvironment,
  type Simulation,
} from '../../demo/practiceStore/simulator.ts';
import {createAppStore} from '../../src/services/appStore/appStore.ts';
import type {EnvironmentName} from '../../src/services/appStore/environment.ts';

interface Order {
  quantity?: number;
  /** The Apple account that pays; a new one unless given. */
  appleId?: string;
}

/** The App Store in both environments: the practice store's books, plus notifications and outages. */
export async function startAppStore(now: () => Date) {
  const authority = await createAuthority();
  const control = {down: false, released: true};

  function open(name: EnvironmentName) {
    const simulation: Simulation = {name, authority, now, customers: new Map()};
    const undelivered: string[] = [];

    async function answer(path: string, query: URLSearchParams) {
      if (control.down) {
        const errorMessage = 'An unknown error occurred. Please try again.';
        return Response.json({errorCode: 5000001, errorMessage}, {status: 500});
      }
      if (name === Environment.PRODUCTION && !control.released) {
        return new Response(null, {status: 401});
      }
      if (!path.endsWith('/notifications/history')) return answerApi(simulation, path);
      const index = Number(query.get('paginationToken') ?? 0);
      const hasMore = index + 1 < undelivered.length;
      const sendAttempts = [{attemptDate: now().getTime(), sendAttemptResult: 'TIMED_OUT'}];
      return Response.json({
        notificationHistory: undelivered
          .slice(index, index + 1)
          .map(signedPayload => ({signedPayload, sendAttempts})),
        hasMore,
        paginationToken: hasMore ? String(index + 1) : undefined,
      });
    }

    return {
      answer,
      environment: simulatedEnvironment(simulation, answer),
      notification: (type: string, transaction?: Transaction) =>
        notification(simulation, type, transaction),
      sign: (payload: object) => signed(simulation, payload),
      async buy(productId: ProductId, accountId: string | undefined, order: Order = {}) {
        const {quantity = 1, appleId = randomUUID()} = order;
        const buyer = simulation.customers.get(appleId) ?? {transactions: []};
        simulation.customers.set(appleId, buyer);
        const appAccountToken = accountId?.toUpperCase();
        const transaction = buy(buyer, {productId, appAccountToken, quantity}, now());
        const token = await signed(simulation, transaction);
        return {transaction, buyer, claim: {platform: 'ios' as const, productId, token}};
      },
      async failToDeliver(notificationType: string, transaction: Transaction) {
        undelivered.push(
          (await notification(simulation, notificationType, transaction)).signedPayload,
        );
      },
    };
  }

  const production = open(Environment.PRODUCTION);
  const sandbox = open(Environment.SANDBOX);
  const store = createAppStore([production.environment, sandbox.environment]);
  return {...production, sandbox, control, store, root: authority.root};
}

/** The adapter for a server in another process, which reaches the stand-in's `answer` over HTTP. */
export function appStoreAt(url: string, root: Buffer) {
  const simulation = {name: Environment.PRODUCTION, authority: {root}} as Simulation;
  const api = (path: string, query: URLSearchParams) => fetch(`${url}${path}?${query}`);
  return createAppStore([simulatedEnvironment(simulation, api)]);
}
