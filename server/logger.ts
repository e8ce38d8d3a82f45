import { pino, type DestinationStream } from 'pino';

/** Omits messages, in which SMTP and PostgreSQL errors quote addresses and other values. */
function serializeError(error: unknown): object | undefined {
  if (!(error instanceof Error)) return undefined;
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.split('\n').filter((line) => line.startsWith('    at ')),
    cause: serializeError(error.cause),
  };
}

export function createLogger(destination?: DestinationStream) {
  return pino({ serializers: { error: serializeError } }, destination);
}
