import { useWindowDimensions } from 'react-native';
import { sizes } from '@/constants/theme';

export function useIsDesk(): boolean {
  return useWindowDimensions().width >= sizes.desk;
}
