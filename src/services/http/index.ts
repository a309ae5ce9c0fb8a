export {
  applyChange,
  catchUp,
  forgetAnswers,
  refresh,
  updateCards,
  updateLists,
  updateQueries,
  type ItemOf,
} from './cache';
export {call} from './call';
export {accessToken} from './client';
export {download} from './download';
export {apiOrigin} from '../device';
export {
  appInstance,
  isDeletion,
  isUnattended,
  onLateOutcome,
  openWrites,
  tookEffect,
} from './receipts';
export {keepDataFresh} from './recovery';
export type {ApiError, CallOptions, Input, InputArgs, Result} from './types';
