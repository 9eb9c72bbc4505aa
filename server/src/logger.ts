import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

/** Lists the fields to keep, because others, such as a pg error's `detail`, quote stored values. */
export function serializeError(error: unknown): object | undefined {
  if (typeof error !== 'object' || error === null) return undefined;
  const { name, code, message, stack, cause } = error as NodeJS.ErrnoException;
  return { name, code, message, stack, cause: serializeError(cause) };
}

/** Writes a line of JSON per event, to stdout unless `destination` is given. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
