import { useLocalSearchParams } from 'expo-router';

/** Returns the URL's parameters as strings. A repeated one has its first value, and an empty one none. */
export const useQueryParams = () =>
  Object.fromEntries(
    Object.entries(useLocalSearchParams()).map(([name, value]) => [
      name,
      [value].flat()[0] || undefined,
    ]),
  );
