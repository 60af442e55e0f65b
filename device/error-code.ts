// The code that Expo modules put on their errors.
export function errorCode(error: unknown): unknown {
  return error instanceof Object && 'code' in error ? error.code : undefined;
}
