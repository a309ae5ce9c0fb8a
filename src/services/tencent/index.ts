import type {TencentSdk} from './types';

export {linkToTencent} from './link';
export type {TencentLink, TencentSdk, TencentStatus} from './types';

export async function loadTencentSdk(sdkAppId: number): Promise<TencentSdk> {
  const {createSdk} = await import('./tencentSdk');
  return createSdk(sdkAppId);
}
