import { memo } from 'react';
import { FlatList, InteractionManager, Platform } from 'react-native';

const BATCH_DEADLINE_MS = 16;

// On the web a list renders further rows in an idle callback, which Chromium sometimes never runs.
// With a deadline, it uses a timer instead.
if (Platform.OS === 'web') InteractionManager.setDeadline(BATCH_DEADLINE_MS);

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
