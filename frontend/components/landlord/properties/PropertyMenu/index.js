import { useTranslation } from 'react-i18next';
import { ConfirmSheet, MenuSheet } from '@/components/modals';
import { goBack } from '@/services/navigation';
import { deleteProperty } from '@/store/endpoints/properties';
import PropertySheet from '../PropertySheet';

export default function PropertyMenu({ property, openSheet, onClose }) {
  const { t } = useTranslation('properties');
  const confirmDeletion = () =>
    openSheet(ConfirmSheet, {
      danger: true,
      icon: 'trash-outline',
      title: t('confirmDelete.title', { name: property.name }),
      text: t('confirmDelete.text'),
      confirmLabel: t('delete'),
      onConfirm: (mutate) =>
        mutate(deleteProperty, { id: property.id }).then(() => goBack('/properties')),
    });
  const items = [
    {
      icon: 'create-outline',
      title: t('edit'),
      onPress: () => openSheet(PropertySheet, { property }),
    },
    { icon: 'trash-outline', tone: 'danger', title: t('delete'), onPress: confirmDeletion },
  ];
  return <MenuSheet title={property.name} items={items} onClose={onClose} />;
}
