import NetInfo from '@react-native-community/netinfo';
import TencentCloudChat from '@tencentcloud/chat';
import type {TencentSdk} from './types';

const ERRORS_ONLY = 3;

export function createSdk(sdkAppId: number): TencentSdk {
  const sdk = TencentCloudChat.create({SDKAppID: sdkAppId});
  sdk.setLogLevel(ERRORS_ONLY);
  sdk.registerPlugin({'chat-network-monitor': NetInfo});
  return sdk;
}
