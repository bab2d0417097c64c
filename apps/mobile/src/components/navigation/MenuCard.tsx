import type { ReactElement } from 'react';
import { Card, MenuRow } from '@/components/ui';
import { useT } from '@/hooks/useT';
import type { Destination } from './destinations';

export function MenuCard({ items }: { items: Destination[] }): ReactElement {
  const t = useT();
  return (
    <Card padding="xs" gap="none">
      {items.map(({ href, label, icon }) => (
        <MenuRow key={href} href={href} icon={icon} title={t(label)} />
      ))}
    </Card>
  );
}
