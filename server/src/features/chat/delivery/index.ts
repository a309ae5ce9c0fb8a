import {chatErrors} from '#contract/chat/errors';
import type {Deps, Provider} from '../../../services/deps.ts';
import {Refusal} from '../../../services/refusal.ts';
import {
  answerWebhook,
  isAuthenticWebhook,
  tencentSettings,
  type WebhookAnswer,
  type WebhookQuery,
} from '../../../services/tencent/index.ts';
import type {Delivery} from './port.ts';
import {socketDelivery} from './socket.ts';
import {tencentClient, tencentDelivery} from './tencent.ts';

export const delivery: Provider<Delivery> = deps => {
  const client = deps.use(tencentClient);
  return client ? tencentDelivery(deps, client) : socketDelivery(deps);
};

export function answerTencent(deps: Deps, query: WebhookQuery): WebhookAnswer {
  const settings = deps.use(tencentSettings);
  const isAuthentic =
    settings &&
    isAuthenticWebhook(query, {
      sdkAppId: settings.TENCENT_SDK_APP_ID,
      token: settings.TENCENT_WEBHOOK_TOKEN,
      now: deps.clock.now(),
    });
  if (!isAuthentic) throw new Refusal(chatErrors.invalid_webhook);
  return answerWebhook(query);
}
