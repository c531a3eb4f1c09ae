/** React Native's `AbortSignal` has no method for this. */
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('Cancelled');
}

/** A pause in long work: lets the screen draw and touches arrive, then stops if cancelled. */
export async function breathe(signal: AbortSignal): Promise<void> {
  await new Promise<void>(resolve => setTimeout(resolve, 0));
  throwIfAborted(signal);
}
