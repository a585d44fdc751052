import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, MenuSheet } from '@/components/modals';
import { goBack } from '@/services/navigation';
import { deleteDocument, voidDocument } from '@/store/endpoints/documents';
import DocumentSheet from '../DocumentSheet';
import PaperCopySheet from '../PaperCopySheet';

/** The landlord's actions on a document that is not void. */
export default function DocumentMenu({ document, openSheet, onClose }) {
  const { t } = useTranslation('documents');
  const { id, leaseId, status, isUnsignedLease } = document;
  const leaseHref = `/leases/${leaseId}`;

  const confirmDeletion = () =>
    openSheet(ConfirmSheet, {
      danger: true,
      icon: 'trash-outline',
      title: t('confirmDelete.title'),
      text: t('confirmDelete.text'),
      confirmLabel: t('delete'),
      onConfirm: (mutate) => mutate(deleteDocument, { id }).then(() => goBack(leaseHref)),
    });

  const confirmVoid = () =>
    openSheet(ConfirmSheet, {
      danger: true,
      icon: 'ban-outline',
      title: t('confirmVoid.title'),
      text: t(`confirmVoid.${isUnsignedLease ? 'sentLease' : status}`),
      confirmLabel: t('void'),
      async onConfirm(mutate) {
        await mutate(voidDocument, { id });
        if (isUnsignedLease) router.dismissTo(leaseHref);
      },
    });

  const draftItems = [
    {
      icon: 'create-outline',
      title: t('editor.edit'),
      onPress: () => openSheet(DocumentSheet, { leaseId, document }),
    },
    {
      icon: 'document-attach-outline',
      title: t('paper.title'),
      onPress: () => openSheet(PaperCopySheet, { document }),
    },
    { icon: 'trash-outline', tone: 'danger', title: t('delete'), onPress: confirmDeletion },
  ];
  const voidItem = {
    icon: 'ban-outline',
    tone: 'danger',
    title: t('void'),
    detail: t('voidDetail'),
    onPress: confirmVoid,
  };
  return (
    <MenuSheet
      title={document.title}
      items={status === 'draft' ? draftItems : [voidItem]}
      onClose={onClose}
    />
  );
}
