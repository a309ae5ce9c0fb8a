import * as z from 'zod';
import {callTencent, randomUint32, TencentError, type TencentAccess} from './rest.ts';
import {accountIdOf, signUser} from './userSig.ts';

const FOREVER = 4_294_967_295;
const UNKNOWN_ACCOUNT = [20003, 70107, 90012];

export interface TencentMessage {
  id: string;
  conversationId: string;
  seq: number;
  senderId: string;
  recipientId: string;
  kind: string;
  text: string | null;
  dateId: string | null;
}

export interface TencentClient {
  /** Creates the account, muted: REST sends ignore a mute, and the SDK's own sends do not. */
  admit(userId: string): Promise<void>;
  loginFor(userId: string): {sdkAppId: number; userId: string; userSig: string};
  send(message: TencentMessage): Promise<void>;
  /** Ends the account's connections and voids every login issued so far. */
  kick(userId: string): Promise<void>;
  remove(userId: string): Promise<void>;
}

const deletion = z.object({ResultItem: z.array(z.object({ResultCode: z.number()}))});

export function isUnknownAccount(error: unknown): boolean {
  return error instanceof TencentError && UNKNOWN_ACCOUNT.includes(error.code);
}

function elementOf({kind, text, dateId}: TencentMessage) {
  return text === null
    ? {
        MsgType: 'TIMCustomElem',
        MsgContent: {Data: JSON.stringify({kind, dateId}), Desc: kind, Ext: ''},
      }
    : {MsgType: 'TIMTextElem', MsgContent: {Text: text}};
}

export function createTencentClient(access: TencentAccess): TencentClient {
  const call = (path: string, body: object) => callTencent(access, path, body);

  return {
    async admit(userId) {
      const account = accountIdOf(userId);
      await call('im_open_login_svc/account_import', {UserID: account});
      await call('openconfigsvr/setnospeaking', {
        Set_Account: account,
        C2CmsgNospeakingTime: FOREVER,
        GroupmsgNospeakingTime: FOREVER,
      });
    },

    loginFor(userId) {
      const {sdkAppId, secretKey} = access;
      const account = accountIdOf(userId);
      return {sdkAppId, userId: account, userSig: signUser(sdkAppId, secretKey, account)};
    },

    async send(message) {
      const {id, conversationId, seq} = message;
      await call('openim/sendmsg', {
        From_Account: accountIdOf(message.senderId),
        To_Account: accountIdOf(message.recipientId),
        MsgSeq: seq,
        MsgRandom: randomUint32(),
        MsgBody: [elementOf(message)],
        CloudCustomData: JSON.stringify({id, conversationId, seq}),
        SyncOtherMachine: 1,
        // The webhook refuses everything that it is asked about.
        ForbidCallbackControl: ['ForbidBeforeSendMsgCallback'],
      });
    },

    async kick(userId) {
      await call('im_open_login_svc/kick', {UserID: accountIdOf(userId)}).catch(error => {
        if (!isUnknownAccount(error)) throw error;
      });
    },

    async remove(userId) {
      const path = 'im_open_login_svc/account_delete';
      const answer = await call(path, {DeleteItem: [{UserID: accountIdOf(userId)}]});
      for (const {ResultCode} of deletion.parse(answer).ResultItem) {
        const isGone = ResultCode === 0 || UNKNOWN_ACCOUNT.includes(ResultCode);
        if (!isGone) throw new TencentError(path, ResultCode);
      }
    },
  };
}
