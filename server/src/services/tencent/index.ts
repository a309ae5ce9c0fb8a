export {createTencentClient, isUnknownAccount, type TencentClient} from './client.ts';
export {
  answerWebhook,
  isAuthenticWebhook,
  type WebhookAnswer,
  type WebhookQuery,
} from './webhook.ts';
export {TENCENT_SOURCES, tencentSettings} from './settings.ts';
