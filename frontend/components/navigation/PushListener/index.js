import { router } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { subscribeToPushes } from '@/services/push';
import { createRandomId } from '@/services/random-id';
import { invalidateAllQueries } from '@/store/api';
import { markNoticesRead } from '@/store/endpoints/notices';
import { registerForPush } from '@/store/push';

const IN_APP_PATH_PATTERN = /^\/(?!\/)/;

/** While mounted, keeps this phone registered for push and opens the link of a tapped push. */
export default function PushListener() {
  const dispatch = useDispatch();

  // Registering on every return to the foreground covers a rotated token, a permission changed in
  // the system settings, and an earlier attempt that failed.
  useForegroundEffect(useCallback(() => dispatch(registerForPush()).catch(() => {}), [dispatch]));

  useEffect(
    () =>
      subscribeToPushes({
        onReceive: () => dispatch(invalidateAllQueries()),
        onOpen({ link, noticeId }) {
          if (IN_APP_PATH_PATTERN.test(link)) router.navigate(link);
          if (noticeId)
            dispatch(
              markNoticesRead.initiate({
                input: { id: noticeId },
                idempotencyKey: createRandomId(),
              }),
            );
        },
      }),
    [dispatch],
  );

  return null;
}
