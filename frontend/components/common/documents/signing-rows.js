import { t } from 'i18next';

/** Returns `Row` props for each document that awaits the user's signature. */
export const getSigningRows = ({ documentsToSign }) =>
  documentsToSign.map(({ id, title }) => ({
    id,
    icon: 'create-outline',
    tone: 'warning',
    title,
    detail: t('documents:awaitsYou'),
    href: `/documents/${id}`,
  }));
