import { t } from 'i18next';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useToast } from '@/contexts/toasts';
import { createRandomId } from '@/services/random-id';

/**
 * `runner.runTask(task)` calls `task(mutate)`, and ignores calls while one is pending. Idempotency
 * keys are reused until the whole task succeeds, so a retry cannot apply any mutation twice.
 */
export function useMutationRunner() {
  const dispatch = useDispatch();
  const showToast = useToast();
  const [isPending, setIsPending] = useState(false);
  // Without this notice, a user who meant to send a second, identical write would not know it was skipped.
  const onReplay = () => showToast(t('common:alreadySaved'), { tone: 'info' });
  const [runner] = useState(() => createRunner({ dispatch, setIsPending, onReplay }));
  return { runner, isPending };
}

/** A mutation's key is the task's id and the number of times the server has rejected that mutation. */
const createKeyState = () => ({
  taskId: createRandomId(),
  rejectionCounts: {},
  isAttempted: false,
});

function createRunner({ dispatch, setIsPending, onReplay }) {
  let keyState = createKeyState();
  let isRunning = false;
  let wasReplayed = false;

  function mutate(endpoint, input) {
    const { taskId, rejectionCounts } = keyState;
    const rejectionCount = rejectionCounts[endpoint.name] ?? 0;

    // An error without the header, such as a 401 or 429, says nothing about an earlier attempt.
    function onResponse({ status, headers }) {
      const replayHeader = headers['idempotent-replayed'];
      wasReplayed = replayHeader === 'true';
      if (replayHeader && status >= 400 && status < 500)
        rejectionCounts[endpoint.name] = rejectionCount + 1;
    }

    const request = { input, idempotencyKey: `${taskId} ${rejectionCount}`, onResponse };
    return dispatch(endpoint.initiate(request, { track: false })).unwrap();
  }

  function resetKeyState() {
    keyState = createKeyState();
  }

  async function runTask(task) {
    if (isRunning) return;
    isRunning = true;
    wasReplayed = false;
    keyState.isAttempted = true;
    setIsPending(true);
    try {
      await task(mutate);
      resetKeyState();
      if (wasReplayed) onReplay();
    } finally {
      isRunning = false;
      setIsPending(false);
    }
  }

  return {
    runTask,
    resetKeyState,
    getKeyState: () => keyState,
    restoreKeyState(storedKeyState) {
      keyState = storedKeyState;
    },
  };
}
