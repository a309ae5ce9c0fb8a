import type {Endpoint} from '#contract/common/endpoint';
import {handOverFile} from '../files';
import {requestOf, send} from './client';
import {localError} from './transport';
import type {ApiError, InputArgs} from './types';

/** Fetches an endpoint's file and hands it to the share sheet, or to the browser's downloads. */
export async function download<E extends Endpoint & {produces: string}>(
  name: string,
  endpoint: E,
  ...args: InputArgs<E>
): Promise<ApiError | undefined> {
  const {data, error} = await send<ArrayBuffer>(requestOf(endpoint, args[0]), {binary: true});
  if (error) return error;
  return handOverFile({name, mediaType: endpoint.produces, content: data}).then(
    () => undefined,
    () => localError('not_saved'),
  );
}
