// Every endpoint takes one `input` object. Properties named in the path template fill the path, and
// the rest become the query string of a query or the body of a mutation.
import { id } from '@gablebook/rules/inputs/fields.js';
import { LIMITS } from '@gablebook/rules/limits.js';
import { ALL_TAGS, api } from './api';

export function defineEndpoint(name, createDefinition) {
  const { endpoints } = api.injectEndpoints({
    endpoints: (builder) => ({ [name]: createDefinition(builder) }),
    overrideExisting: true,
  });
  return endpoints[name];
}

const idSchema = id().catch('00000000-0000-0000-0000-000000000000');

/** A malformed id could name a sibling route, such as `/work-orders/vendors`, so it becomes the nil UUID. */
const encodePathParam = (name, value) =>
  name === 'id' ? idSchema.parse(value) : encodeURIComponent(value);

function interpolatePath(pathTemplate, input) {
  const remainingInput = { ...input };
  const url = pathTemplate.replace(/:(\w+)/g, (placeholder, name) => {
    delete remainingInput[name];
    return encodePathParam(name, input[name]);
  });
  return { url, remainingInput };
}

function buildGetRequest(pathTemplate, input, cached) {
  const { url, remainingInput } = interpolatePath(pathTemplate, input);
  return { url, params: remainingInput, cached };
}

/** Defines a GET for `useScreenQuery`. With `cached: false` it bypasses the offline cache. */
export const defineQuery = (pathTemplate, { cached = true, ...options } = {}) =>
  defineEndpoint(`GET ${pathTemplate}`, (builder) =>
    builder.query({
      query: (input) => buildGetRequest(pathTemplate, input, cached),
      providesTags: ALL_TAGS,
      ...options,
    }),
  );

/** Defines a cursor-paginated GET for `usePagedQuery`. */
export const definePagedQuery = (pathTemplate, { cached = true } = {}) =>
  defineEndpoint(`GET ${pathTemplate} (paged)`, (builder) =>
    builder.infiniteQuery({
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg, pageParam }) =>
        buildGetRequest(pathTemplate, { ...queryArg, cursor: pageParam || undefined }, cached),
      providesTags: ALL_TAGS,
    }),
  );

/** Defines a GET for `useScreenQuery` that fetches all pages of a list, as a picker needs. */
export const defineFullListQuery = (pathTemplate) =>
  defineEndpoint(`GET ${pathTemplate} (all pages)`, (builder) =>
    builder.query({
      async queryFn(input, queryApi, extraOptions, baseQuery) {
        const items = [];
        let cursor;
        let cachedAt;
        do {
          const request = buildGetRequest(
            pathTemplate,
            { ...input, limit: LIMITS.pageSize, cursor },
            true,
          );
          const { data, error } = await baseQuery(request);
          if (error) return { error };
          items.push(...data.items);
          cursor = data.nextCursor;
          cachedAt ??= data.cachedAt;
        } while (cursor);
        return { data: { items, cachedAt } };
      },
      providesTags: ALL_TAGS,
    }),
  );

/** Defines a write for the `mutate` of `useAction` and `useInputForm`, from a `route` like `POST /units`. */
export const defineMutation = (route) =>
  defineEndpoint(route, (builder) =>
    builder.mutation({
      query({ input, idempotencyKey, onResponse }) {
        const [method, pathTemplate] = route.split(' ');
        const { url, remainingInput } = interpolatePath(pathTemplate, input);
        return {
          method,
          url,
          data: remainingInput,
          headers: { 'Idempotency-Key': `${idempotencyKey} ${url}` },
          onResponse,
        };
      },
      // Tags are invalidated after a 4xx response too, which often means the screen's data was stale.
      invalidatesTags: ALL_TAGS,
    }),
  );
