import type { ReactElement } from 'react';
import { RateSettings } from '@/components/settlement/RateSettings';

export default function RatesScreen(): ReactElement {
  return <RateSettings />;
}
