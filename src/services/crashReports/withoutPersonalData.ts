import type {ErrorEvent} from '@sentry/react-native';
import pick from 'lodash/pick';

/** An allow-list. Even the error's message goes, since it may quote anything that was typed. */
export function withoutPersonalData(event: ErrorEvent): ErrorEvent {
  const {contexts = {}, exception} = event;
  return {
    ...pick(
      event,
      'type',
      'event_id',
      'timestamp',
      'level',
      'platform',
      'release',
      'dist',
      'environment',
      'sdk',
      'debug_meta',
    ),
    exception: {
      values: exception?.values?.map(
        error =>
          pick(error, 'type', 'stacktrace', 'mechanism.type', 'mechanism.handled') as typeof error,
      ),
    },
    contexts: {
      os: pick(contexts.os, 'name', 'version'),
      device: pick(contexts.device, 'manufacturer', 'model'),
    },
  };
}
