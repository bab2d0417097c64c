import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useUrlFilters } from './useUrlFilters';

/**
 * Whether a list's form for a new item is open. A link opens it with `?add=1`, which then leaves
 * the address: Back from the saved item would otherwise open the form again.
 */
export function useAddForm(): [isOpen: boolean, setOpen: (open: boolean) => void] {
  const [{ add }, setFilters] = useUrlFilters(['add']);
  const [isOpen, setOpen] = useState(false);
  useFocusEffect(
    useCallback(() => {
      if (!add) return;
      setOpen(true);
      setFilters({ add: '' });
    }, [add, setFilters])
  );
  return [isOpen, setOpen];
}
