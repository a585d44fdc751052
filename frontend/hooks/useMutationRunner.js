import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { isOutcomeUnknown } from '@/services/http';
import { createRandomId } from '@/services/random-id';

/**
 * `runner.runTask(task)` calls `task(mutate)`, and ignores calls while one is pending. After an
 * unknown outcome the idempotency key is reused, so a retry cannot apply the mutation twice.
 */
export function useMutationRunner() {
  const dispatch = useDispatch();
  const [isPending, setIsPending] = useState(false);
  const [runner] = useState(() => createRunner(dispatch, setIsPending));
  return { runner, isPending };
}

function createRunner(dispatch, setIsPending) {
  let idempotencyKey = createRandomId();
  let isRunning = false;

  const mutate = (endpoint, input) =>
    dispatch(endpoint.initiate({ input, idempotencyKey }, { track: false })).unwrap();

  async function runTask(task) {
    if (isRunning) return;
    isRunning = true;
    setIsPending(true);
    try {
      await task(mutate);
      idempotencyKey = createRandomId();
    } catch (error) {
      if (!isOutcomeUnknown(error)) idempotencyKey = createRandomId();
      throw error;
    } finally {
      isRunning = false;
      setIsPending(false);
    }
  }

  return {
    runTask,
    getIdempotencyKey: () => idempotencyKey,
    setIdempotencyKey(storedKey) {
      idempotencyKey = storedKey;
    },
  };
}
