import {getMember} from '#contract/members/endpoints';
import {loadMemberDetail} from '../features/profile/index.ts';
import {countAgreement} from '../features/questions/index.ts';
import {handle} from '../services/http/route.ts';

export const routes = [
  handle(getMember, async ({deps, caller, params}) => {
    const [detail, agreement] = await Promise.all([
      loadMemberDetail(deps, caller.userId, params.userId),
      countAgreement(deps.db, caller.userId, params.userId),
    ]);
    return {...detail, agreement};
  }),
];
