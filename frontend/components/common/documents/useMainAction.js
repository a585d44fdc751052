import { useTranslation } from 'react-i18next';
import { useToast } from '@/contexts/toasts';
import { useAction } from '@/hooks/useAction';
import { sendDocument } from '@/store/endpoints/documents';
import DocumentSheet from './DocumentSheet';
import SignSheet from './SignSheet';

/** Returns the `Button` props of the user's next step on `document`, or null if there is none. */
export function useMainAction(document, openSheet) {
  const { t } = useTranslation('documents');
  const showToast = useToast();
  const sendDraft = useAction(async (mutate) => {
    await mutate(sendDocument, { id: document.id });
    showToast(t('sentToast'));
  });

  if (document?.status === 'draft')
    return {
      icon: 'paper-plane-outline',
      label: t('send'),
      busy: sendDraft.isPending,
      onPress: sendDraft.run,
    };
  if (document?.awaitsMySignature)
    return {
      icon: 'create-outline',
      label: t('sign.open'),
      onPress: () => openSheet(SignSheet, { document }),
    };
  if (document?.canReplace) {
    return {
      icon: 'swap-horizontal',
      label: t('editor.replace'),
      onPress: () => openSheet(DocumentSheet, { leaseId: document.leaseId, document }),
    };
  }
  return null;
}
