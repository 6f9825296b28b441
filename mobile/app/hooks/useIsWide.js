import { useWindowDimensions } from 'react-native';
import { sizes } from '../constants/theme';

/** Whether there is room for a side panel in place of a bottom sheet. */
export const useIsWide = () => useWindowDimensions().width >= sizes.wideScreen;
