import type {Page} from '@playwright/test';
import type {SdkListener, TencentStandIn} from '../../server/test/stand-ins/tencent.ts';

export const TENCENT_SDK_FILE = /\/tencentSdk-[\w-]+\.js$/;

const FAKE_SDK = `
  export function createSdk() {
    const handlers = new Map();
    window.fromTencent = (event, data) => handlers.get(event)?.({data});
    return {
      on: (event, handler) => handlers.set(event, handler),
      login: ({userID, userSig}) => window.logInToTencent(userID, userSig),
      destroy: async () => handlers.clear(),
    };
  }`;

type Bridged = {fromTencent?: SdkListener};

/** The real SDK can only talk to Tencent, so the page gets one that talks to the stand-in. */
export async function bridgeToTencent(page: Page, tencent: TencentStandIn): Promise<void> {
  const device: SdkListener = (event, data) =>
    void page
      .evaluate(sent => (window as Bridged).fromTencent?.(sent.event, sent.data), {event, data})
      .catch(() => tencent.logout(device));

  await page.route(TENCENT_SDK_FILE, route =>
    route.fulfill({contentType: 'text/javascript', body: FAKE_SDK}),
  );
  await page.exposeFunction('logInToTencent', (userId: string, userSig: string) => {
    const code = tencent.login(userId, userSig, device);
    if (code !== 0) throw new Error(`Login failed with ${code}`);
    device('sdkStateReady', undefined);
  });
}
