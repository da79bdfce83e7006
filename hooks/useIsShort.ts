import { useWindowDimensions } from 'react-native';

import { size } from '@/constants/theme';

/** A phone held sideways, or a laptop zoomed in. An upright phone with its keyboard open is not. */
export function useIsShort(): boolean {
  const { width, height } = useWindowDimensions();
  return height < size.tall && width >= size.tall;
}
