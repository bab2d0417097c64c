import {
  alertKinds,
  alertRoutes,
  alertRulesInputSchema,
  type AlertRules,
} from '@after-sales/contract';
import type { ReactElement } from 'react';
import { QueryState } from '@/components/common/QueryState';
import { Screen } from '@/components/common/Screen';
import { SubmitBar, TextField } from '@/components/forms';
import { Card, Text, toast } from '@/components/ui';
import { useApiForm } from '@/hooks/useApiForm';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useT } from '@/hooks/useT';
import { api } from '@/lib/api';

function RulesForm({ rules }: { rules: AlertRules }): ReactElement {
  const t = useT();
  const form = useApiForm({
    schema: alertRulesInputSchema,
    defaultValues: rules,
    onSubmit: (body) => api(alertRoutes.updateRules, { body }).then(() => toast(t('common.saved'))),
  });
  return (
    <>
      <Text color="secondary">{t('alerts.rulesHint')}</Text>
      <Card gap="lg">
        {alertKinds.map((kind) => (
          <TextField
            key={kind}
            control={form.control}
            name={kind}
            keypad="whole"
            label={t(`alerts.lead.${kind}`)}
          />
        ))}
      </Card>
      <SubmitBar form={form} />
    </>
  );
}

export function AlertRulesScreen(): ReactElement {
  const t = useT();
  return (
    <Screen width="narrow" back="/settings" title={t('nav.alertRules')}>
      <QueryState query={useApiQuery(alertRoutes.rules)}>
        {(rules) => <RulesForm rules={rules} />}
      </QueryState>
    </Screen>
  );
}
