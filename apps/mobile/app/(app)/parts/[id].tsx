import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PartScreen } from '@/components/parts/PartScreen';

export default function PartRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PartScreen id={id} />;
}
