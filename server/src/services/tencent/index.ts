export {createTencentClient, isUnknownAccount, type TencentClient} from './client.ts';
export {answerWebhook, isAuthenticWebhook} from './webhook.ts';
