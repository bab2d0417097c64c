import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MachineScreen } from '@/components/equipment/MachineScreen';

export default function MachineRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MachineScreen id={id} />;
}
