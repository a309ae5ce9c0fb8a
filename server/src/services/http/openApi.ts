import * as z from 'zod';
import {API_PREFIX, type Access, type Endpoint} from '#contract/common/endpoint';
import {commonErrors, errorBody, type ErrorKind} from '#contract/common/errors';

const {unauthorized, suspended, forbidden, profile_required, invalid_input} = commonErrors;

const ACCESS_ERRORS: Record<Access, ErrorKind[]> = {
  public: [],
  anyAccount: [unauthorized],
  activeAccount: [unauthorized, suspended],
  member: [unauthorized, suspended, profile_required],
  moderator: [unauthorized, suspended, forbidden],
};

const UPLOAD = {
  type: 'object',
  required: ['file'],
  properties: {file: {type: 'string', contentMediaType: 'image/*'}},
};

export function openApiDocument(endpoints: Endpoint[], version: string): Record<string, unknown> {
  const paths = Object.entries(Object.groupBy(endpoints, ({path}) => path)).map(
    ([path, group = []]) => [
      path,
      Object.fromEntries(
        group.map(endpoint => [endpoint.method.toLowerCase(), operation(endpoint)]),
      ),
    ],
  );
  return {
    openapi: '3.1.0',
    info: {title: 'Dating Service', version},
    servers: [{url: API_PREFIX}],
    paths: Object.fromEntries(paths),
    components: {
      schemas: {Error: jsonSchema(errorBody, 'output')},
      securitySchemes: {bearer: {type: 'http', scheme: 'bearer', bearerFormat: 'JWT'}},
    },
  };
}

function operation(endpoint: Endpoint): object {
  const {summary, access, params, query, body, upload} = endpoint;
  const content = upload
    ? {'multipart/form-data': {schema: UPLOAD}}
    : body && json(jsonSchema(body, 'input'));
  return {
    summary,
    'x-access': access,
    security: access === 'public' ? [] : [{bearer: []}],
    parameters: [...parameters(params, 'path'), ...parameters(query, 'query')],
    requestBody: content && {required: true, content},
    responses: {...success(endpoint), ...refusals(endpoint)},
  };
}

function parameters(schema: z.ZodObject | undefined, place: 'path' | 'query'): object[] {
  const {properties = {}, required = []} = schema ? jsonSchema(schema, 'input') : {};
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: property,
  }));
}

function success({response, produces}: Endpoint): object {
  if (response) return {200: {description: 'Done', content: json(jsonSchema(response, 'output'))}};
  return produces
    ? {200: {description: 'A file', content: {[produces]: {}}}}
    : {204: {description: 'Done'}};
}

function refusals({access, errors = [], params, query, body}: Endpoint): object {
  const kinds = new Set([
    ...((params ?? query ?? body) ? [invalid_input] : []),
    ...ACCESS_ERRORS[access],
    ...errors,
  ]);
  return Object.fromEntries(
    [...Map.groupBy(kinds, kind => kind.status)].map(([status, group]) => [
      status,
      {
        description: group.map(({code, en}) => `\`${code}\`: ${en}`).join('\n\n'),
        content: json({$ref: '#/components/schemas/Error'}),
      },
    ]),
  );
}

function jsonSchema(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.BaseSchema {
  return {...z.toJSONSchema(schema, {io, unrepresentable: 'any'}), $schema: undefined};
}

function json(schema: object): object {
  return {'application/json': {schema}};
}
