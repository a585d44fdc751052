import { invalid } from './refusals.js';

/**
 * Throws if `requestQuery` names a field of the route's items that the route cannot filter by.
 * Ignoring that parameter would return an unfiltered list that looks filtered.
 */
export function assertSupportedFilters({ query, answer }, requestQuery) {
  const itemFields = Object.keys(answer?.shape?.items?.element?.shape ?? {});
  const parameterNames = Object.keys(query?.shape ?? {});
  const field = itemFields.find((name) => requestQuery[name] && !parameterNames.includes(name));
  if (query && field) {
    throw invalid({
      [field]: `This list can't be filtered by ${field}. It takes: ${parameterNames.join(', ')}.`,
    });
  }
}
