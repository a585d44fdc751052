import { ScrollView } from 'react-native';
import QueryBoundary from '../QueryBoundary';
import Stack from '../Stack';
import Frame from './Frame';
import { useScrollProps } from './useScrollProps';

/**
 * A scrolling screen. With `query`, `children` is a render function, as in `QueryBoundary`.
 *
 * - `title`, `subtitle`, `eyebrow`: header text.
 * - `back`: shows a back button, and is its target when the history is empty.
 * - `actions`: header buttons, `{icon, label, primary, href or onPress}`. A phone shows only icons.
 * - `footer`: pinned above the keyboard.
 * - `narrow`: limits the content to form width.
 */
export default function Screen({ query, empty, children, ...frame }) {
  return (
    <Frame {...frame}>
      <ScrollView {...useScrollProps({ ...frame, query })}>
        <Stack gap="md">
          {query ? (
            <QueryBoundary query={query} empty={empty}>
              {children}
            </QueryBoundary>
          ) : (
            children
          )}
        </Stack>
      </ScrollView>
    </Frame>
  );
}
