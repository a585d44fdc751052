import { memo } from 'react';
import { FlatList } from 'react-native';

const MemoizedItem = memo(function MemoizedItem({ renderItem, item, index }) {
  return renderItem({ item, index });
});

/** A `FlatList` that does not re-render its mounted items when scrolling mounts more. */
export default function VirtualList({ renderItem, ...listProps }) {
  return (
    <FlatList
      {...listProps}
      renderItem={({ item, index }) => (
        <MemoizedItem renderItem={renderItem} item={item} index={index} />
      )}
    />
  );
}
