import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PersonScreen } from '@/components/staff/PersonScreen';

export default function PersonRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PersonScreen id={id} />;
}
