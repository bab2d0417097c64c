import type { ReactElement } from 'react';
import { ChecklistEditor } from '@/components/checklists/ChecklistEditor';

export default function ChecklistRoute(): ReactElement {
  return <ChecklistEditor />;
}
