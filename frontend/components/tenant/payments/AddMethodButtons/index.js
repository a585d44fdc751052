import { useTranslation } from 'react-i18next';
import { Button, Stack } from '@/components/ui';
import { useMethodSetup } from '@/hooks/useMethodSetup';
import { METHOD_ICONS } from '../payment-methods';

/** Buttons that open the gateway's page. `onStart` is called before it opens. */
export default function AddMethodButtons({ onStart }) {
  const { t } = useTranslation('payments');
  const methodSetup = useMethodSetup();

  function addMethod(method) {
    onStart?.();
    methodSetup.run(method);
  }

  return (
    <Stack row wrap gap="sm">
      {Object.keys(METHOD_ICONS).map((method) => (
        <Button
          key={method}
          grow
          compact
          variant="secondary"
          label={t(`addMethod.${method}`)}
          disabled={methodSetup.isPending}
          onPress={() => addMethod(method)}
        />
      ))}
    </Stack>
  );
}
