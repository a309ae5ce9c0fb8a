import {getMember} from '#contract/members/endpoints';
import {loadMemberDetail} from '../features/profile/index.ts';
import {handle} from '../services/http/route.ts';

export const routes = [
  handle(getMember, ({deps, caller, params}) =>
    loadMemberDetail(deps, caller.userId, params.userId),
  ),
];
