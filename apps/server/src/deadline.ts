import { Fault } from './errors';

/**
 * Runs `work` for at most `ms`, or until `cancel` fires. Its signal then aborts, and this rejects
 * whether or not `work` listens.
 *
 * `AbortSignal.any` with `AbortSignal.timeout` would say the same, but on Node 20 it never fires
 * once a garbage collection has run.
 */
export async function withDeadline<T>(
  { ms, cancel }: { ms: number; cancel?: AbortSignal },
  work: (signal: AbortSignal) => Promise<T>
): Promise<T> {
  if (cancel?.aborted) throw new Fault('cancelled');

  const controller = new AbortController();
  const { signal } = controller;
  const aborted = new Promise<never>((_, reject) => {
    signal.addEventListener('abort', () => reject(signal.reason as Fault));
  });
  const onCancel = () => controller.abort(new Fault('cancelled'));
  const timer = setTimeout(() => controller.abort(new Fault('timedOut')), ms);
  cancel?.addEventListener('abort', onCancel);
  try {
    return await Promise.race([aborted, work(signal)]);
  } finally {
    clearTimeout(timer);
    cancel?.removeEventListener('abort', onCancel);
  }
}
