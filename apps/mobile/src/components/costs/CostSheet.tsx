import {
  costLineRoutes,
  partRoutes,
  payers,
  type CostLine,
  type CostLineInput,
  type Part,
  type Payer,
} from '@after-sales/contract';
import { costLineQuantity, costLineTitle } from '@after-sales/locales';
import { mayWithdrawLine } from '@after-sales/rules';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  ChoiceField,
  ChoiceInput,
  FormSheet,
  PickerField,
  SwitchField,
  TextField,
} from '@/components/forms';
import { Button, confirm, FactRow, InlineError, Notice } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useApiForm } from '@/hooks/useApiForm';
import { useCan } from '@/hooks/useCan';
import { useFormats } from '@/hooks/useFormats';
import { useWorksOffline } from '@/hooks/useLocalData';
import { useOfflineCatalogue } from '@/hooks/useOfflineCatalogue';
import { useT } from '@/hooks/useT';
import {
  amountOf,
  changesTo,
  costFormSchema,
  kindsOf,
  questionsOf,
  startingValues,
  type CostDraft,
  type CostKind,
} from './cost-form.schema';
import { ReceiptField } from './ReceiptField';
import { useCostWrite } from './useCostWrite';
import { useRateCard } from './useOrderLines';

interface CostSheetProps {
  workOrderId: string;
  draft: CostDraft;
  defaultPayer: Payer;
  onClose: () => void;
}

function WithdrawButton({ line, onDone }: { line: CostLine; onDone: () => void }): ReactElement {
  const t = useT();
  const write = useCostWrite();
  const withdrawal = useMutation({
    async mutationFn() {
      const label = t('costs.withdrawLabel', { name: costLineTitle(line, t) });
      const question = { title: t('costs.withdrawTitle'), confirmLabel: label, danger: true };
      if (!(await confirm(question))) return;
      const input = { params: { id: line.id } };
      await write({ route: costLineRoutes.withdraw, input, workOrderId: line.workOrderId, label });
      onDone();
    },
  });
  return (
    <>
      <InlineError error={withdrawal.error} />
      <Button
        compact
        variant="ghost"
        icon="trash-outline"
        label={t('costs.withdraw')}
        onPress={() => withdrawal.mutate()}
      />
    </>
  );
}

/** Adds or edits a line. Engineers are asked for a price only when nothing can fill it. */
export function CostSheet({
  workOrderId,
  draft,
  defaultPayer,
  onClose,
}: CostSheetProps): ReactElement {
  const { category, line } = draft;
  const t = useT();
  const formats = useFormats();
  const { user } = useAccount();
  const manages = useCan()('cost.decide');
  const rates = useRateCard();
  const write = useCostWrite();
  const queued = useWorksOffline();
  const catalogue = useOfflineCatalogue(partRoutes.list, { enabled: queued });
  const [part, setPart] = useState<Part>();
  const usualPayer = line?.payer ?? defaultPayer;
  const fromStore = Boolean(line?.partRequestId);

  async function save(input: CostLineInput, id: string): Promise<void> {
    const { payer, payerReason, ...figures } = input;
    const { rate = null, receiptKey, quantity } = figures;
    const name = costLineTitle(
      line ?? {
        category,
        rate,
        label: (input.partId && part?.name) ?? null,
        returnOfId: null,
      },
      t
    );
    const step = { workOrderId, fileKeys: receiptKey ? [receiptKey] : [] };
    if (line) {
      const body = changesTo(line, input);
      const label = t('costs.editNamed', { name });
      await write({
        ...step,
        route: costLineRoutes.update,
        input: { params: { id: line.id }, body },
        label,
      });
    } else {
      // The usual payer is left to the server, whose copy of the warranty may be newer.
      const body = { ...figures, id, ...(payer !== usualPayer && { payer, payerReason }) };
      const label = `${name}, ${costLineQuantity({ quantity, rate }, t)}`;
      await write({ ...step, route: costLineRoutes.create, input: { body }, label });
    }
    onClose();
  }

  const rules = {
    workOrderId,
    draft,
    payer: usualPayer,
    manages,
    rates,
    partPrice: part?.unitPrice,
  };
  const form = useApiForm({
    schema: costFormSchema(rules),
    defaultValues: startingValues(draft, defaultPayer),
    onSubmit: (input, { id }) => save(input, id),
  });
  const { control } = form;
  const [kind, quantity, unitPrice, payer, partId, paidByEngineer] = useWatch({
    control,
    name: ['kind', 'quantity', 'unitPrice', 'payer', 'partId', 'paidByEngineer'],
  });
  const answers = { kind, partId, paidByEngineer };
  const { asksWhoPaid, asksReceipt, asksPrice, knownPrice } = questionsOf(rules, answers);
  const isExpense = asksReceipt && category === 'travel';
  const isOneReceipt = isExpense && (line?.quantity ?? '1') === '1';
  const usedPrice = (asksPrice && unitPrice) || knownPrice;
  const receipt = <ReceiptField control={control} name="receiptKey" label={t('cost.receipt')} />;
  const amount = fromStore ? line?.amount : amountOf(quantity, usedPrice);

  function changeKind(next: CostKind): void {
    if (next === kind) return;
    // Hours of work may turn out to be overtime, but a distance never becomes days.
    const kept = category === 'labour' ? quantity : '';
    const fresh = {
      kind: next,
      quantity: next === 'priced' ? '1' : kept,
      unitPrice: '',
      receiptKey: '',
    };
    form.reset({ ...form.getValues(), ...fresh }, { keepDefaultValues: true });
  }

  return (
    <FormSheet
      title={line ? costLineTitle(line, t) : t(`costs.add.${category}`)}
      form={form}
      onClose={onClose}
    >
      {line && line.status !== 'pending' && (
        <Notice
          tone="warning"
          title={line.rejectionReason ?? undefined}
          message={t('costs.editReopens')}
        />
      )}
      {!line && category !== 'parts' && (
        <ChoiceInput
          label={t('costForm.kind')}
          value={kind}
          onChange={changeKind}
          options={kindsOf[category].map((value) => ({
            value,
            label: t(value === 'priced' ? 'cost.receipt' : `rate.${value}`),
          }))}
        />
      )}
      {!line && category === 'parts' && (
        <PickerField
          optional
          control={control}
          name="partId"
          label={t('costForm.part')}
          hint={t('costForm.partHint')}
          route={partRoutes.list}
          query={{ active: true }}
          kept={
            queued
              ? { ...catalogue, items: catalogue.items.filter(({ active }) => active) }
              : undefined
          }
          describe={(item) => ({
            title: item.name,
            hint: `${item.code} · ${formats.money(item.unitPrice)}`,
          })}
          onPick={(item) => {
            setPart(item);
            form.setValue('unitPrice', '');
          }}
        />
      )}
      {isExpense && receipt}
      {!fromStore && !isOneReceipt && (
        <TextField
          control={control}
          name="quantity"
          keypad="decimal"
          label={t(kind === 'priced' ? 'cost.quantity' : `costForm.quantity.${kind}`)}
        />
      )}
      {asksPrice ? (
        <TextField
          control={control}
          name="unitPrice"
          keypad="decimal"
          label={t(isOneReceipt ? 'costForm.receiptAmount' : 'cost.unitPrice')}
          optional={Boolean(knownPrice) && !line}
          placeholder={knownPrice}
        />
      ) : (
        <FactRow mono label={t('cost.unitPrice')} value={usedPrice && formats.money(usedPrice)} />
      )}
      {!isOneReceipt && (
        <FactRow mono label={t('cost.amount')} value={amount && formats.money(amount)} />
      )}
      {asksWhoPaid && (
        <SwitchField
          control={control}
          name="paidByEngineer"
          label={t('cost.paidByEngineer')}
          hint={t('costForm.paidHint')}
        />
      )}
      {asksReceipt && !isExpense && receipt}
      <TextField
        control={control}
        name="note"
        optional
        label={t('cost.note')}
        hint={t('costForm.noteHint')}
      />
      <ChoiceField
        control={control}
        name="payer"
        label={t('cost.payer')}
        options={payers.map((value) => ({ value, label: t(`payer.${value}`) }))}
      />
      {payer !== usualPayer && (
        <TextField control={control} name="payerReason" label={t('costForm.payerReason')} />
      )}
      {line && mayWithdrawLine(user, line) && <WithdrawButton line={line} onDone={onClose} />}
    </FormSheet>
  );
}
