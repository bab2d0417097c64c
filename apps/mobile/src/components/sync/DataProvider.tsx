import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { startDataLayer } from '@/lib/data-layer';
import { queryClient } from '@/lib/query-client';

interface DataProviderProps {
  children: ReactNode;
}

export function DataProvider({ children }: DataProviderProps): ReactElement {
  useEffect(startDataLayer, []);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
