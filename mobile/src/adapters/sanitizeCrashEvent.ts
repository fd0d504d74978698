import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

const ERROR_TYPE_PATTERN = /^[A-Za-z]*(Error|Exception)$/;
const BUNDLE_FILENAME_PATTERN = /^app:\/\/\/(main\.jsbundle|index\.android\.bundle)$/;

/**
 * Keeps positions in the bundle, from which the source map restores names. The stack parser also
 * reads the lines of a multi-line message as frames, so no other text of a frame is safe.
 */
function sanitizeFrames(frames: readonly StackFrame[] = []): StackFrame[] {
  return frames
    .filter(
      ({ filename = '', colno }) => colno !== undefined && BUNDLE_FILENAME_PATTERN.test(filename),
    )
    .map(({ filename, lineno, colno, in_app }) => ({ filename, lineno, colno, in_app }));
}

function sanitizeException({ type = '', mechanism, stacktrace }: Exception): Exception {
  return {
    type: ERROR_TYPE_PATTERN.test(type) ? type : 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: sanitizeFrames(stacktrace?.frames) },
  };
}

/** Rebuilds `event` from an allowlist: no message, breadcrumb, tag, `extra`, request or user. */
export function sanitizeCrashEvent(event: ErrorEvent): ErrorEvent {
  const { os, device } = event.contexts ?? {};
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
    exception: { values: event.exception?.values?.map(sanitizeException) },
  };
}
