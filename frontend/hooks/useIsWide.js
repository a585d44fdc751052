import { useWindowDimensions } from 'react-native';
import { size } from '@/styles/theme';

/** From the wide breakpoint on, tabs become a sidebar, sheets dialogs, and cards tables. */
export const useIsWide = () => useWindowDimensions().width >= size.wideBreakpoint;
