import pick from 'lodash/pick.js';

const ERROR_TYPES = /^(Abort|Aggregate|Firebase|Range|Reference|Syntax|Timeout|Type|URI|Zod)Error$/;

const ERROR_CODES = new Set([
  'aborted',
  'already-exists',
  'cancelled',
  'data-loss',
  'deadline-exceeded',
  'failed-precondition',
  'internal',
  'invalid-argument',
  'not-found',
  'out-of-range',
  'permission-denied',
  'resource-exhausted',
  'unauthenticated',
  'unavailable',
  'unimplemented',
  'unknown',
  'denied',
  'failed',
  'signed-out',
  'timeout',
  'unreachable',
]);

const AREA = /^[a-z][a-z-]{1,23}$/;
// The phone's two bundles, and the desk's scripts.
const BUNDLE = /^(app:\/\/\/(index\.android\.bundle|main\.jsbundle)|https:\/\/[\w.-]+\/desk\/assets\/[\w-]+\.js)$/;

// A line of a message can be parsed as a frame, and a function can be named after data. So only positions in the
// bundle are kept, and the source map gives the names back.
const safeFrames = (frames = []) =>
  frames
    .filter(({ filename }) => BUNDLE.test(filename))
    .map((frame) => pick(frame, 'filename', 'lineno', 'colno', 'in_app'));

/** Rebuilds a Sentry event from the fields that cannot contain client data. A message can, so none is kept. */
export function safeEvent(event, { originalException }) {
  const reported = String(originalException?.code).replace('functions/', '');
  const code = ERROR_CODES.has(reported) ? reported : undefined;
  const area = AREA.test(event.tags?.area ?? '') ? event.tags.area : 'unhandled';

  return {
    ...pick(event, 'event_id', 'timestamp', 'level', 'platform', 'release', 'dist', 'environment', 'sdk', 'debug_meta'),
    ...pick(event, 'contexts.os.name', 'contexts.os.version', 'contexts.device.model'),
    tags: { area, code },
    exception: {
      values: (event.exception?.values ?? [{}]).map(({ type, mechanism, stacktrace }) => ({
        type: ERROR_TYPES.test(type) ? type : 'Error',
        value: code ? `${area}: ${code}` : area,
        mechanism: mechanism && pick(mechanism, 'type', 'handled'),
        stacktrace: { frames: safeFrames(stacktrace?.frames) },
      })),
    },
  };
}
