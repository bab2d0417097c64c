import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ServiceRecordScreen } from '@/components/records/ServiceRecordScreen';

export default function RecordRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ServiceRecordScreen id={id} />;
}
