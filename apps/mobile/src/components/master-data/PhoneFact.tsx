import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { FactRow } from '@/components/ui';

export function PhoneFact({ label, phone }: { label: string; phone: string | null }): ReactElement {
  return (
    <FactRow
      mono
      label={label}
      value={phone}
      icon="call-outline"
      onPress={() => void Linking.openURL(`tel:${phone}`)}
    />
  );
}
