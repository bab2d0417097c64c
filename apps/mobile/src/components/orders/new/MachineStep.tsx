import { equipmentRoutes, type Equipment } from '@after-sales/contract';
import { dotted } from '@after-sales/locales';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { QrScanner } from '@/components/common/QrScanner';
import { PickerList, PickerSheet } from '@/components/forms';
import { Button, Columns, InlineError, Notice, Sheet } from '@/components/ui';
import { useT } from '@/hooks/useT';
import { api, ApiError } from '@/lib/api';
import { customerSource } from '../order-options';
import type { Subject } from './wizard.types';

export function subjectOf(machine: Equipment): Subject {
  return { customerId: machine.customerId, customerName: machine.customerName, machine };
}

async function machineBehind(scanned: string): Promise<Equipment> {
  const qrToken = /\/m\/([\w-]{1,64})/.exec(scanned)?.[1];
  const page = qrToken ? await api(equipmentRoutes.list, { query: { qrToken } }) : undefined;
  if (!page?.items[0]) throw new ApiError(404, 'unknown_machine', '');
  return page.items[0];
}

interface MachineStepProps {
  /** Narrows the list to one customer's machines. */
  customerId?: string;
  onPick: (subject: Subject) => void;
}

export function MachineStep({ customerId, onPick }: MachineStepProps): ReactElement {
  const t = useT();
  const [mode, setMode] = useState<'search' | 'scan' | 'noCamera' | 'customer'>('search');
  const close = (): void => setMode('search');
  const scan = useMutation({
    mutationFn: machineBehind,
    onSuccess: (machine) => onPick(subjectOf(machine)),
  });
  return (
    <>
      <Columns minWidth={240} gap="sm">
        <Button
          variant="outline"
          icon="qr-code-outline"
          label={t('newOrder.scan')}
          loading={scan.isPending}
          onPress={() => setMode('scan')}
        />
        <Button
          variant="outline"
          icon="business-outline"
          label={t('newOrder.noMachine')}
          onPress={() => setMode('customer')}
        />
      </Columns>
      {mode === 'noCamera' && <Notice tone="warning" message={t('newOrder.cameraDenied')} />}
      <InlineError error={scan.error} />
      <PickerList
        route={equipmentRoutes.list}
        query={{ active: true, customerId }}
        label={t('newOrder.findHint')}
        describe={({ serialNo, model, customerName }) => ({
          title: serialNo,
          hint: dotted(model, customerName),
        })}
        empty={{
          icon: 'hardware-chip-outline',
          title: t('equipment.empty'),
          action: { label: t('equipment.add'), icon: 'add', href: '/equipment?add=1' },
        }}
        onPick={(machine) => onPick(subjectOf(machine))}
      />
      <Sheet open={mode === 'scan'} title={t('newOrder.scan')} onClose={close}>
        <QrScanner
          onUnavailable={() => setMode('noCamera')}
          onScan={(text) => {
            close();
            scan.mutate(text);
          }}
        />
      </Sheet>
      {mode === 'customer' && (
        <PickerSheet
          label={t('field.customer')}
          onClose={close}
          {...customerSource}
          query={{ active: true }}
          empty={{
            icon: 'business-outline',
            title: t('customers.empty'),
            action: {
              label: t('customers.add'),
              icon: 'add',
              href: '/customers?add=1',
              onPress: close,
            },
          }}
          onPick={({ id, name }) => onPick({ customerId: id, customerName: name, machine: null })}
        />
      )}
    </>
  );
}
