import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';

/** Lifts its content out of the page's stacking order, so that it can show above a sheet. */
export function TopLayer({ children }: { children: ReactNode }): ReactNode {
  return createPortal(children, document.body);
}
