import { useWindowDimensions } from 'react-native';

import { size } from '@/constants/theme';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= size.wide;
}
