import { useTranslation } from 'react-i18next';
import { ConfirmSheet, MenuSheet } from '@/components/modals';
import { goBack } from '@/services/navigation';
import { deleteUnit } from '@/store/endpoints/properties';
import UnitSheet from '../UnitSheet';

export default function UnitMenu({ unit, openSheet, onClose }) {
  const { t } = useTranslation('units');
  const confirmDeletion = () =>
    openSheet(ConfirmSheet, {
      danger: true,
      icon: 'trash-outline',
      title: t('confirmDelete.title', { label: unit.label }),
      text: t('confirmDelete.text'),
      confirmLabel: t('delete'),
      onConfirm: (mutate) =>
        mutate(deleteUnit, { id: unit.id }).then(() => goBack(`/properties/${unit.propertyId}`)),
    });
  const items = [
    { icon: 'create-outline', title: t('edit'), onPress: () => openSheet(UnitSheet, { unit }) },
    { icon: 'trash-outline', tone: 'danger', title: t('delete'), onPress: confirmDeletion },
  ];
  return (
    <MenuSheet title={unit.label} subtitle={unit.propertyName} items={items} onClose={onClose} />
  );
}
