import { eventInputSchemas, orderRoutes, type OrderSummary } from '@after-sales/contract';
import { dotted } from '@after-sales/locales';
import { plusDays } from '@after-sales/rules';
import { keepPreviousData } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { View } from 'react-native';
import { QueryState } from '@/components/common/QueryState';
import { DateField, Field } from '@/components/forms';
import {
  Button,
  Chip,
  ChipRow,
  EmptyState,
  InlineError,
  Notice,
  Sheet,
  Stack,
  toast,
} from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useCan } from '@/hooks/useCan';
import { useOrderStep } from '@/hooks/useOrderStep';
import { useT } from '@/hooks/useT';
import { useToday } from '@/hooks/useToday';
import { onKeys } from '@/lib/keys';
import { plateOf } from '../order.utils';
import { CandidateRow } from './CandidateRow';

const dateSchema = eventInputSchemas.dispatched.pick({ plannedDate: true });

export function NoEngineers({ onLeave }: { onLeave?: () => void }): ReactElement {
  const t = useT();
  const can = useCan();
  return (
    <EmptyState
      icon="people-outline"
      title={t('dispatch.nobody')}
      hint={t('dispatch.nobodyHint')}
      action={
        can('user.administer') && {
          label: t('start.engineer'),
          icon: 'add',
          href: '/staff?add=1',
          onPress: onLeave,
        }
      }
    />
  );
}

interface DispatchSheetProps {
  order: OrderSummary;
  /** The planned date to start from. */
  day?: string;
  onClose: () => void;
}

export function DispatchSheet({ order, day, onClose }: DispatchSheetProps): ReactElement {
  const t = useT();
  const today = useToday();
  const take = useOrderStep(order.id);
  const [chosenId, setChosenId] = useState<string>();
  const stillPlanned = order.plannedDate && order.plannedDate > today ? order.plannedDate : today;
  const form = useApiForm({
    schema: dateSchema,
    defaultValues: { plannedDate: day ?? stillPlanned },
    // A fresh id each time: a retry may name another engineer, and dispatching twice is harmless.
    onSubmit: async ({ plannedDate }): Promise<void> => {
      if (!engineer) return;
      await take({ kind: 'dispatched', assigneeId: engineer.id, plannedDate });
      toast(t('dispatch.done', { number: order.number, name: engineer.name }));
      onClose();
    },
  });
  const planned = useWatch({ control: form.control, name: 'plannedDate' });
  const date = dateSchema.safeParse({ plannedDate: planned }).data?.plannedDate ?? undefined;
  const candidates = useApiQuery(
    orderRoutes.candidates,
    { params: { id: order.id }, query: { date } },
    { placeholderData: keepPreviousData, gcTime: 0 }
  );
  const engineers = candidates.data?.items ?? [];
  const suggested = engineers.find(({ id }) => id !== order.assigneeId) ?? engineers[0];
  const engineer = engineers.find(({ id }) => id === chosenId) ?? suggested;

  const moveBy = (rows: number) => (): void => {
    const at = engineers.findIndex(({ id }) => id === engineer?.id);
    setChosenId(engineers.at((at + rows) % engineers.length)?.id);
  };
  const arrows = onKeys({ ArrowDown: moveBy(1), ArrowUp: moveBy(-1) });
  const submit = useRef<View>(null);
  const ready = engineer !== undefined;
  useEffect(() => {
    if (ready && process.env.EXPO_OS === 'web') submit.current?.focus();
  }, [ready]);

  const name = engineer?.name ?? '';
  return (
    <Sheet
      tall
      title={t('order.do.dispatch')}
      subtitle={dotted(order.number, plateOf(order, t), order.customerName)}
      onClose={onClose}
      footer={
        engineer && (
          <Stack gap="sm" {...arrows}>
            {date !== undefined && date < today && (
              <Notice tone="warning" message={t('dispatch.warnPast')} />
            )}
            {engineer.declined && (
              <Notice tone="warning" message={t('dispatch.warnDeclined', { name })} />
            )}
            {engineer.complainedAbout && (
              <Notice tone="warning" message={t('dispatch.warnComplained', { name })} />
            )}
            <InlineError error={form.error} />
            <Button
              ref={submit}
              label={t('dispatch.to', { name })}
              loading={form.saving}
              onPress={form.submit}
            />
          </Stack>
        )
      }
    >
      <Stack gap="xs">
        <DateField control={form.control} name="plannedDate" label={t('field.plannedDate')} />
        <ChipRow wrap role="radiogroup" label={t('agenda.day')}>
          {(['today', 'tomorrow'] as const).map((label, days) => (
            <Chip
              key={label}
              role="radio"
              label={t(`dispatch.${label}`)}
              selected={date === plusDays(today, days)}
              onPress={() => form.setValue('plannedDate', plusDays(today, days))}
            />
          ))}
        </ChipRow>
      </Stack>
      <QueryState query={candidates}>
        {({ items }) =>
          items.length === 0 ? (
            <NoEngineers onLeave={onClose} />
          ) : (
            <Field label={t('field.engineer')}>
              <Stack role="radiogroup" aria-label={t('field.engineer')} gap="sm" {...arrows}>
                {items.map((candidate, rank) => (
                  <CandidateRow
                    key={candidate.id}
                    candidate={candidate}
                    best={rank === 0 && items.length > 1}
                    current={candidate.id === order.assigneeId}
                    selected={candidate === engineer}
                    onPress={() => setChosenId(candidate.id)}
                  />
                ))}
              </Stack>
            </Field>
          )
        }
      </QueryState>
    </Sheet>
  );
}
