import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useT } from './useT';

export function useDocumentTitle(title: string): void {
  const t = useT();
  useFocusEffect(
    useCallback(() => {
      document.title = `${title} · ${t('product.name')}`;
    }, [t, title])
  );
}
