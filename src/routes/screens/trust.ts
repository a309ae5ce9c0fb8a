import type {Area} from '../area';

declare module '../../hooks/useNavigate' {
  interface RouteParams {
    Report: {userId: string; conversationId?: string};
    Moderation: undefined;
    Verification: undefined;
    Notices: undefined;
    Suspended: undefined;
  }
}

export const trust: Area = {};
