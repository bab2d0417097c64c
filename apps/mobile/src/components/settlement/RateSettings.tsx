import {
  organisationInputSchema,
  organisationRoutes,
  rateCardInputSchema,
  rateCardRoutes,
  rateKinds,
  type RateCard,
} from '@after-sales/contract';
import type { ReactElement } from 'react';
import { QueryState } from '@/components/common/QueryState';
import { Screen } from '@/components/common/Screen';
import { SubmitBar, TextField } from '@/components/forms';
import { Card, Columns, SectionHeading, Text, toast } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useApiForm } from '@/hooks/useApiForm';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useT } from '@/hooks/useT';
import { api } from '@/lib/api';
import { updateAccount } from '@/stores/session.store';

const formSchema = rateCardInputSchema.extend({ currency: organisationInputSchema.shape.currency });

function RateForm({ card }: { card: RateCard }): ReactElement {
  const t = useT();
  const { organisation } = useAccount();
  const form = useApiForm({
    schema: formSchema,
    defaultValues: { ...card, currency: organisation.currency },
    async onSubmit({ currency, ...rates }) {
      // First, so that a refused currency does not leave rates that were meant for it.
      if (currency !== organisation.currency) {
        await updateAccount({
          organisation: await api(organisationRoutes.updateOrganisation, { body: { currency } }),
        });
      }
      const saved = await api(rateCardRoutes.update, { body: rates });
      form.reset({ ...saved, currency });
      toast(t('common.saved'));
    },
  });
  return (
    <>
      <SectionHeading title={t('rateCard.prices')} />
      <Card>
        <Text variant="small" color="secondary">
          {t('rateCard.hint')}
        </Text>
        <Columns minWidth={200}>
          {rateKinds.map((kind) => (
            <TextField
              key={kind}
              control={form.control}
              name={kind}
              keypad="decimal"
              label={t(`rateCard.${kind}`)}
            />
          ))}
        </Columns>
      </Card>
      <SectionHeading title={t('cost.currency')} />
      <Card>
        <TextField
          control={form.control}
          name="currency"
          autoCapitalize="characters"
          autoCorrect={false}
          label={t('cost.currency')}
          hint={t('rateCard.currencyHint')}
        />
      </Card>
      <SubmitBar form={form} />
    </>
  );
}

export function RateSettings(): ReactElement {
  const t = useT();
  const query = useApiQuery(rateCardRoutes.get);
  return (
    <Screen title={t('rateCard.title')} back="/settings" width="narrow">
      <QueryState query={query}>{(card) => <RateForm card={card} />}</QueryState>
    </Screen>
  );
}
