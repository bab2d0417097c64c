import type { ReactElement, ReactNode } from 'react';
import { Card, MenuRow } from '@/components/ui';
import { useT } from '@/hooks/useT';
import type { Destination } from './destinations';

export function MenuCard({
  items,
  children,
}: {
  items: Destination[];
  children?: ReactNode;
}): ReactElement {
  const t = useT();
  return (
    <Card padding="xs" gap="none">
      {children}
      {items.map(({ href, label, icon }) => (
        <MenuRow key={href} href={href} icon={icon} title={t(label)} />
      ))}
    </Card>
  );
}
