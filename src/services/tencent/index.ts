import type {TencentSdk} from './types';

export type {TencentStatus} from './types';

export async function loadTencentSdk(sdkAppId: number): Promise<TencentSdk> {
  const {createSdk} = await import('./tencentSdk');
  return createSdk(sdkAppId);
}
