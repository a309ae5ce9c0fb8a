import {answerBreaks, requestBreaks} from './schemaBreaks.ts';

/** Each lets in everybody whom the later ones do. */
const WIDEST_FIRST = ['public', 'anyAccount', 'activeAccount'];

function isNarrower(now: string, before: string): boolean {
  const rank = access => (WIDEST_FIRST.includes(access) ? WIDEST_FIRST.indexOf(access) : Infinity);
  return now !== before && rank(now) >= rank(before);
}

/** Operations by `METHOD /path`, with each schema in the place of its reference. */
export function operationsOf({paths, components}): Record<string, object> {
  const inline = part =>
    JSON.parse(JSON.stringify(part), (_, value) =>
      value?.$ref ? inline(components.schemas[value.$ref.split('/').at(-1)]) : value,
    );
  return Object.fromEntries(
    Object.entries(inline(paths)).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, one]) => [`${method.toUpperCase()} ${path}`, one]),
    ),
  );
}

function parametersOf({parameters}) {
  return {
    type: 'object',
    properties: Object.fromEntries(parameters.map(({name, schema}) => [name, schema])),
    required: parameters.filter(({required}) => required).map(({name}) => name),
  };
}

function contentBreaks(before = {}, now = {}, at: string, compare): string[] {
  return Object.entries(before).flatMap(([type, {schema = {}}]) =>
    now[type] ? compare(schema, now[type].schema ?? {}, at) : [`${at} is no longer ${type}`],
  );
}

function statusesOfCodes({responses}): Map<string, string> {
  return new Map(
    Object.entries(responses).flatMap(([status, {description}]) =>
      [...description.matchAll(/^`(\w+)`/gm)].map(([, code]) => [code, status]),
    ),
  );
}

function operationBreaks(before, now): string[] {
  if (!now) return ['is gone'];
  const breaks = [
    ...requestBreaks(parametersOf(before), parametersOf(now), 'parameters'),
    ...contentBreaks(before.requestBody?.content, now.requestBody?.content, 'body', requestBreaks),
  ];
  if (before.operationId && before.operationId !== now.operationId) {
    breaks.push(`is no longer called ${before.operationId}`);
  }
  if (isNarrower(now['x-access'], before['x-access'])) {
    breaks.push(`is now for ${now['x-access']} only`);
  }
  if (!before.requestBody) {
    // The server reads a missing body as an empty one.
    for (const {schema} of Object.values(now.requestBody?.content ?? {})) {
      breaks.push(...requestBreaks({type: 'object'}, schema, 'body'));
    }
  }
  for (const [status, {content}] of Object.entries(before.responses)) {
    const answer = now.responses[status];
    if (answer) breaks.push(...contentBreaks(content, answer.content, status, answerBreaks));
    else if (Number(status) < 400) breaks.push(`no longer answers ${status}`);
  }
  const statuses = statusesOfCodes(now);
  for (const [code, status] of statusesOfCodes(before)) {
    if ((statuses.get(code) ?? status) !== status) breaks.push(`${code} is no longer a ${status}`);
  }
  return breaks;
}

/** One line for each change that would break a client written for the earlier operations. */
export function apiBreaks(before: object, now: object): string[] {
  const lines = Object.entries(before).flatMap(([name, operation]) =>
    operationBreaks(operation, now[name]).map(change => `${name}: ${change}`),
  );
  return [...new Set(lines)];
}
