import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button, Divider, InlineError } from '@/components/ui';
import { useT } from '@/hooks/useT';
import { signInWithPasskey, supportsPasskeys } from '@/lib/passkeys';

export function PasskeySignIn(): ReactElement | null {
  const t = useT();
  const signIn = useMutation({ mutationFn: () => signInWithPasskey(t) });
  if (!supportsPasskeys()) return null;
  return (
    <>
      <Divider />
      <InlineError error={signIn.error} />
      <Button
        variant="outline"
        icon="finger-print"
        label={t('passkey.signIn')}
        loading={signIn.isPending}
        onPress={() => signIn.mutate()}
      />
    </>
  );
}
