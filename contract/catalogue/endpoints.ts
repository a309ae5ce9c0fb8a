import * as z from 'zod';
import {endpoint, pageOf} from '../common/endpoint.ts';

const ids = z.array(z.string()).readonly();

export const getCatalogue = endpoint({
  method: 'GET',
  path: '/catalogue',
  summary: 'The ids from which a profile is built',
  access: 'public',
  about: [],
  response: z.object({
    values: ids,
    interests: ids,
    religions: ids,
    smoking: ids,
    prompts: ids,
    lifePlans: z.record(z.string(), ids),
    background: z.record(z.string(), ids).optional(),
  }),
});

const cityView = z.object({id: z.string(), name: z.string(), region: z.string()});
export type City = z.infer<typeof cityView>;

export const CITY_QUERY_MAX = 100;

export const findCities = endpoint({
  method: 'GET',
  path: '/cities',
  summary: 'Towns for what has been typed, whatever its case and diacritics',
  access: 'public',
  about: [],
  query: z.object({q: z.string().max(CITY_QUERY_MAX).optional()}),
  response: pageOf(cityView),
});
