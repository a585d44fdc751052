import { messageInput } from '@gablebook/rules/inputs/messages.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/fields';
import { FormContext } from '@/components/fields/useField';
import { Banner, IconButton, Stack } from '@/components/ui';
import { deleteFormFiles } from '@/hooks/form/form-files';
import { useInputForm } from '@/hooks/useInputForm';
import { useIsWide } from '@/hooks/useIsWide';
import { sendMessage } from '@/store/endpoints/messages';
import FileField from '../../FileField';
import styles from './styles';

export default function Composer({ leaseId }) {
  const { t } = useTranslation('messages');
  const isWide = useIsWide();
  const [isPhotoFieldOpen, setIsPhotoFieldOpen] = useState(false);
  const form = useInputForm({
    schema: messageInput,
    defaultValues: { body: '', photoId: null },
    draftKey: `message:${leaseId}`,
    async onSubmit(input, mutate) {
      await mutate(sendMessage, { leaseId, ...input });
      deleteFormFiles(form.getValues());
      // Text typed while the request was in flight stays in the field.
      const unsentText = form
        .getValues('body')
        .replace(input.body ?? '', '')
        .trimStart();
      form.reset({ body: unsentText, photoId: null });
      setIsPhotoFieldOpen(false);
    },
  });
  const [body, photo] = form.watch(['body', 'photoId']);
  const canSend = Boolean(body.trim() || photo) && !form.isPending;

  /** In a desktop browser Enter sends and Shift+Enter adds a line. A native event has no `key`. */
  function sendOnEnter(event) {
    if (!isWide || event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing) return;
    event.preventDefault();
    if (canSend) form.submit();
  }

  const photoButton = (
    <IconButton
      variant="bare"
      icon="camera-outline"
      tone="secondary"
      label={t('composer.addPhoto')}
      aria-expanded={isPhotoFieldOpen}
      disabled={Boolean(photo) || form.isPending}
      onPress={() => setIsPhotoFieldOpen(!isPhotoFieldOpen)}
    />
  );

  return (
    <FormContext value={form}>
      {Boolean(form.formError) && <Banner tone="danger" text={form.formError} />}
      {Boolean(isPhotoFieldOpen || photo) && <FileField name="photoId" label={t('photo')} />}
      <Stack row gap="sm" style={styles.inputRow}>
        <Stack grow>
          <TextField
            multiline
            scrollEnabled
            name="body"
            aria-label={t('composer.label')}
            placeholder={t('composer.label')}
            after={photoButton}
            style={styles.input}
            onKeyPress={sendOnEnter}
          />
        </Stack>
        <Stack style={styles.sendButton}>
          <IconButton
            variant="primary"
            icon="arrow-up"
            label={t('composer.send')}
            disabled={!canSend}
            onPress={form.submit}
          />
        </Stack>
      </Stack>
    </FormContext>
  );
}
