export {forgetAnswers, refresh, updateLists, updateQueries, type ItemOf} from './cache';
export {accessToken, call} from './client';
export {download} from './download';
export {apiOrigin} from '../device';
export {keepDataFresh} from './recovery';
export type {ApiError, CallOptions, Input, InputArgs, Result} from './types';
