import { View } from 'react-native';
import QueryBoundary from '../QueryBoundary';
import Frame from '../Screen/Frame';
import { useScrollProps } from '../Screen/useScrollProps';
import Spinner from '../Spinner';
import Stack from '../Stack';
import VirtualList from '../VirtualList';
import styles from './styles';

/**
 * A virtualized, infinitely scrolling list for a `query` from `usePagedQuery`. `children` render
 * above the rows. The other props are those of `Screen`.
 */
export default function ListScreen({ query, empty, renderItem, children, ...frame }) {
  return (
    <Frame {...frame}>
      <VirtualList
        {...useScrollProps({ ...frame, query })}
        data={query.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <View
            style={[
              (index > 0 || children || query.cachedAt) && styles.item,
              query.isStale && styles.stale,
            ]}
          >
            {renderItem(item, index)}
          </View>
        )}
        windowSize={5}
        onEndReached={query.fetchNextPage}
        onEndReachedThreshold={1}
        ListHeaderComponent={
          <Stack gap="md">
            {children}
            <QueryBoundary query={query} empty={empty} />
          </Stack>
        }
        ListFooterComponent={query.hasNextPage && !query.error ? <Spinner /> : null}
      />
    </Frame>
  );
}
