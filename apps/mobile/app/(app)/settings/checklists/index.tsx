import type { ReactElement } from 'react';
import { ChecklistsScreen } from '@/components/checklists/ChecklistsScreen';

export default function ChecklistsRoute(): ReactElement {
  return <ChecklistsScreen />;
}
