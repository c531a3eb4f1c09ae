/** Whether a native module rejected with this code. On iOS a rejection may not be an `Error`. */
export function hasCode(error: unknown, code: string): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}
