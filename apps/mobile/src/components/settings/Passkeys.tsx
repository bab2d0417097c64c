import { passkeyRoutes } from '@after-sales/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button, Card, confirm, Icon, IconButton, InlineError, Row, Text } from '@/components/ui';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useFormats } from '@/hooks/useFormats';
import { useT } from '@/hooks/useT';
import { addPasskey, supportsPasskeys } from '@/lib/passkeys';

export function Passkeys(): ReactElement {
  const t = useT();
  const { dateTime } = useFormats();
  const passkeys = useApiQuery(passkeyRoutes.list);
  const adding = useMutation({
    mutationFn: () => addPasskey(t),
    onSuccess: () => passkeys.refetch(),
  });
  const removal = useApiMutation(passkeyRoutes.remove);
  const supported = supportsPasskeys();

  async function remove(id: string): Promise<void> {
    const question = { title: t('passkey.removeTitle'), message: t('passkey.removeMessage') };
    if (await confirm({ ...question, confirmLabel: t('common.delete'), danger: true }))
      removal.mutate({ params: { id } });
  }

  return (
    <Card>
      <Text variant="small" color="secondary">
        {t(supported ? 'passkey.hint' : 'passkey.unsupported')}
      </Text>
      {passkeys.data?.items.map(({ id, createdAt }) => (
        <Row key={id}>
          <Icon name="key-outline" />
          <Text grow variant="small">
            {t('passkey.added', { date: dateTime(createdAt) })}
          </Text>
          <IconButton
            icon="trash-outline"
            color="secondary"
            label={t('passkey.remove', { date: dateTime(createdAt) })}
            onPress={() => void remove(id)}
          />
        </Row>
      ))}
      <InlineError error={adding.error ?? removal.error ?? passkeys.error} />
      {supported && (
        <Button
          compact
          variant="outline"
          icon="finger-print"
          label={t('passkey.add')}
          loading={adding.isPending}
          onPress={() => adding.mutate()}
        />
      )}
    </Card>
  );
}
