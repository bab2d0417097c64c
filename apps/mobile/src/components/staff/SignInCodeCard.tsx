import { authRoutes, type User } from '@after-sales/contract';
import type { ReactElement } from 'react';
import { Button, Card, InlineError, Text } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useFormats } from '@/hooks/useFormats';
import { useT } from '@/hooks/useT';

export function SignInCodeCard({ person }: { person: User }): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { publicUrl } = useAccount();
  const { data: issued, error, isPending, mutate } = useApiMutation(authRoutes.issueCode);
  return (
    <Card>
      {issued && (
        <Text selectable variant="display" align="center" role="status">
          {issued.code.replace(/^.{4}/, '$& ')}
        </Text>
      )}
      <Text selectable variant="small" color="secondary">
        {issued
          ? t('staff.codeHint', {
              address: publicUrl,
              email: person.email,
              until: formats.dateTime(issued.expiresAt),
            })
          : t('staff.codePurpose')}
      </Text>
      <InlineError error={error} />
      <Button
        compact
        variant={issued ? 'outline' : 'primary'}
        icon="key-outline"
        label={t('staff.issueCode')}
        loading={isPending}
        onPress={() => mutate({ params: { id: person.id } })}
      />
    </Card>
  );
}
