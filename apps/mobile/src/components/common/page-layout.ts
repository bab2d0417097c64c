import { createContext, use } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, space } from '@/constants/theme';
import { useIsDesk } from '@/hooks/useIsDesk';

export type PageWidth = 'narrow' | 'wide' | 'full';

const maxWidths = { narrow: sizes.narrowPage, wide: sizes.widePage, full: undefined };

export const PageWidthContext = createContext<PageWidth>('wide');

/** The height that the floating tab bar covers; zero where there is none. */
export const TabBarClearance = createContext(0);

/** `column` centres content between the gutters; `end` is the room to leave after scrolling content. */
export function usePageLayout(): { column: ViewStyle; end: number } {
  const desk = useIsDesk();
  const { bottom } = useSafeAreaInsets();
  return {
    column: {
      width: '100%',
      maxWidth: maxWidths[use(PageWidthContext)],
      alignSelf: 'center',
      paddingHorizontal: desk ? space.xl : space.lg,
    },
    end: bottom + (desk ? space.xxl : sizes.scrollFooter),
  };
}
