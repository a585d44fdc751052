import { Row, RowGroup } from '@/components/ui';
import Sheet from '../Sheet';

/** An action menu. Each of `items` holds `Row` props, and pressing one closes the sheet. */
export default function MenuSheet({ items, onClose, children, ...sheet }) {
  const createPressHandler = (onPress) => () => {
    onClose();
    onPress?.();
  };
  return (
    <Sheet onClose={onClose} {...sheet}>
      {children}
      <RowGroup>
        {items.filter(Boolean).map((item) => (
          <Row key={item.title} {...item} onPress={createPressHandler(item.onPress)} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
