import type * as z from 'zod';
import {API_PREFIX, HEADERS, type Access, type Endpoint} from '#contract/common/endpoint';
import {commonErrors, errorBody, type ErrorKind} from '#contract/common/errors';
import {say} from '../say.ts';
import {contractExports, type ContractExport} from './contractExports.ts';
import {capitalised, jsonSchema, namedSchemas, type NamedSchemas} from './namedSchemas.ts';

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

const takesKey = (ifLost: Endpoint['ifLost']) => ifLost === 'receipt' || ifLost === 'repeat';

const RECEIPT_KEY = {
  name: HEADERS.receiptKey,
  in: 'header',
  description:
    'A random UUID, kept secret. Repeating the call with it gives the first answer again',
  schema: {type: 'string', format: 'uuid'},
};

export async function openApiDocument(endpoints: Endpoint[], version: string): Promise<object> {
  const contract = await contractExports();
  const schemas = namedSchemas(contract);
  const ids = operationIds(endpoints, contract);
  const paths: Record<string, Record<string, object>> = {};
  for (const [endpoint, id] of ids) {
    (paths[endpoint.path] ??= {})[endpoint.method.toLowerCase()] = operation(endpoint, id, schemas);
  }
  return {
    openapi: '3.1.0',
    info: {title: 'Dating Service', version},
    servers: [{url: API_PREFIX}],
    paths,
    components: {
      schemas: {Error: jsonSchema(errorBody, 'output'), ...schemas.used},
      securitySchemes: {bearer: {type: 'http', scheme: 'bearer', bearerFormat: 'JWT'}},
    },
  };
}

/** An endpoint's name in the contract, after its area's where two areas use the same one. */
function operationIds(endpoints: Endpoint[], contract: ContractExport[]): [Endpoint, string][] {
  const named = endpoints.map(endpoint => {
    const exported = contract.find(({value}) => value === endpoint);
    if (!exported) throw new Error(`The contract does not export ${endpoint.path}`);
    return {...exported, endpoint};
  });
  return named.map(({endpoint, area, name}) => {
    const shared = named.some(other => other.name === name && other.endpoint !== endpoint);
    return [endpoint, shared ? area + capitalised(name) : name];
  });
}

function operation(endpoint: Endpoint, operationId: string, schemas: NamedSchemas): object {
  const name = capitalised(operationId);
  const {summary, access, params, query, body, upload, ifLost} = endpoint;
  const content = upload
    ? {'multipart/form-data': {schema: UPLOAD}}
    : body && json(schemas.refer(jsonSchema(body, 'input'), `${name}Request`));
  return {
    operationId,
    summary,
    'x-access': access,
    security: access === 'public' ? [] : [{bearer: []}],
    parameters: [
      ...parameters(params, 'path', name, schemas),
      ...parameters(query, 'query', name, schemas),
      ...(takesKey(ifLost) ? [RECEIPT_KEY] : []),
    ],
    requestBody: content && {required: true, content},
    responses: {...success(endpoint, `${name}Response`, schemas), ...refusals(endpoint)},
  };
}

function parameters(
  schema: z.ZodObject | undefined,
  place: 'path' | 'query',
  operationName: string,
  schemas: NamedSchemas,
): object[] {
  const {properties = {}, required = []} = schema ? jsonSchema(schema, 'input') : {};
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema: schemas.referPart(property, operationName + capitalised(name)),
  }));
}

function success({response, produces}: Endpoint, name: string, schemas: NamedSchemas): object {
  if (response) {
    const content = json(schemas.refer(jsonSchema(response, 'output'), name));
    return {200: {description: 'Done', content}};
  }
  return produces
    ? {200: {description: 'A file', content: {[produces]: {}}}}
    : {204: {description: 'Done'}};
}

function refusals({access, errors = [], params, query, body, ifLost}: Endpoint): object {
  const kinds = new Set([
    ...((params ?? query ?? body) ? [invalid_input] : []),
    ...ACCESS_ERRORS[access],
    ...errors,
    ...(takesKey(ifLost) ? [commonErrors.in_progress] : []),
  ]);
  return Object.fromEntries(
    [...Map.groupBy(kinds, kind => kind.status)].map(([status, group]) => [
      status,
      {
        description: group.map(kind => `\`${kind.code}\`: ${say(kind, 'en')}`).join('\n\n'),
        content: json({$ref: '#/components/schemas/Error'}),
      },
    ]),
  );
}

function json(schema: object): object {
  return {'application/json': {schema}};
}
