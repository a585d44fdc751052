import { useIsWide } from './useIsWide';

/** Returns the `back` prop for a section that a phone reaches through the More tab. */
export const useSectionBackHref = () => (useIsWide() ? undefined : '/more');
