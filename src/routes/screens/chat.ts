import type {Area} from '../area';

declare module '../../hooks/useNavigate' {
  interface RouteParams {
    Conversation: {userId: string; draft?: string};
  }
}

export const chat: Area = {};
