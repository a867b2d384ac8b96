import type { Logger } from '../types';

/** Omits `message` and `stack`, which can quote the user's entries. */
function describeError(error: unknown): string {
  if (typeof error !== 'object' || error === null) {
    return typeof error;
  }
  const name = error instanceof Error ? error.name : 'object';
  const code = 'code' in error ? error.code : null;
  return typeof code === 'string' || typeof code === 'number' ? `${name} (${code})` : name;
}

export function createLogger(): Logger {
  return {
    logError(operation, error) {
      console.error(`${operation} failed: ${describeError(error)}`);
    },
  };
}
