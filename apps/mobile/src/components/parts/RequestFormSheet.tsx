import {
  partRequestInputSchema,
  partRequestRoutes,
  partRoutes,
  orderRoutes,
  type Part,
} from '@after-sales/contract';
import { useState, type ReactElement } from 'react';
import { FormSheet, PickerField, TextField } from '@/components/forms';
import { toast } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useWorksOffline } from '@/hooks/useLocalData';
import { useMyOrders } from '@/hooks/useMyOrders';
import { useOfflineCatalogue } from '@/hooks/useOfflineCatalogue';
import { useT } from '@/hooks/useT';
import { api } from '@/lib/api';
import { enqueue } from '@/lib/offline';
import { REQUESTING_STATUSES, takesRequests } from './requests.utils';

interface RequestFormSheetProps {
  /** Whichever of the two is given is not asked for. */
  part?: Part;
  workOrderId?: string;
  onClose: () => void;
}

/** An engineer chooses from the device's own copies, and the request joins the queue. */
export function RequestFormSheet({
  part,
  workOrderId,
  onClose,
}: RequestFormSheetProps): ReactElement {
  const t = useT();
  const queued = useWorksOffline();
  const catalogue = useOfflineCatalogue(partRoutes.list, { enabled: queued });
  const myOrders = useMyOrders();
  const [chosen, setChosen] = useState(part);
  const form = useApiForm({
    schema: partRequestInputSchema,
    defaultValues: { partId: part?.id ?? '', quantity: '1', workOrderId, note: '' },
    async onSubmit(values, { id }) {
      const route = partRequestRoutes.create;
      const input = { body: { ...values, id } };
      const label = `${chosen?.name} × ${values.quantity}`;
      await (queued
        ? enqueue({ route, input, label, workOrderId: values.workOrderId ?? undefined })
        : api(route, input));
      toast(t('common.saved'));
      onClose();
    },
  });
  const { control } = form;
  const stockOf = ({ stock }: Part): string => t('parts.stockNow', { stock });

  return (
    <FormSheet
      title={t('parts.add.request')}
      subtitle={part?.name}
      submitLabel={t('parts.send')}
      form={form}
      onClose={onClose}
    >
      {!part && (
        <PickerField
          control={control}
          name="partId"
          label={t('parts.part')}
          route={partRoutes.list}
          query={{ active: true }}
          kept={
            queued
              ? { ...catalogue, items: catalogue.items.filter(({ active }) => active) }
              : undefined
          }
          describe={(item) => ({ title: item.name, hint: `${item.code} · ${stockOf(item)}` })}
          onPick={setChosen}
        />
      )}
      <TextField
        control={control}
        name="quantity"
        label={t('parts.quantity')}
        hint={chosen && `${chosen.unit} · ${stockOf(chosen)}`}
        keypad="whole"
      />
      {!workOrderId && (
        <PickerField
          optional
          control={control}
          name="workOrderId"
          label={t('field.order')}
          hint={t('parts.orderHint')}
          route={orderRoutes.list}
          query={{ status: REQUESTING_STATUSES.join() }}
          kept={queued ? { ...myOrders, items: myOrders.items.filter(takesRequests) } : undefined}
          describe={({ number, serialNo, customerName }) => ({
            title: number,
            hint: [serialNo, customerName].filter(Boolean).join(' · '),
          })}
        />
      )}
      <TextField optional control={control} name="note" label={t('parts.note')} />
    </FormSheet>
  );
}
