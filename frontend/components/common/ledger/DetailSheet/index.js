import { MenuSheet, Sheet } from '@/components/modals';

/** A sheet of `children`, above a menu of the truthy `actions` if there are any. */
export default function DetailSheet({ actions, ...sheetProps }) {
  return actions.some(Boolean) ? (
    <MenuSheet items={actions} {...sheetProps} />
  ) : (
    <Sheet {...sheetProps} />
  );
}
