import { useToast } from '@/contexts/toasts';
import { useMutationRunner } from './useMutationRunner';

/**
 * A button's async handler. `run(...args)` calls `task(mutate, ...args)`, with `isPending` true
 * until it settles. An error goes to `onError`, or by default to a toast.
 */
export function useAction(task, { onError } = {}) {
  const { runner, isPending } = useMutationRunner();
  const showToast = useToast();
  const handleError = onError ?? ((error) => showToast(error.message, { tone: 'danger' }));
  const run = (...args) => runner.runTask((mutate) => task(mutate, ...args)).catch(handleError);
  return { run, isPending };
}
