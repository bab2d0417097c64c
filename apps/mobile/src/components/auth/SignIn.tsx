import { authRoutes } from '@after-sales/contract';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button, InlineError } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useT } from '@/hooks/useT';
import { setServerUrl, useSessionStore } from '@/stores/session.store';
import { AuthFrame } from './AuthFrame';
import { CodeSignIn } from './CodeSignIn';
import { DemoSignIn } from './DemoSignIn';
import { PasskeySignIn } from './PasskeySignIn';
import { ServerAddress } from './ServerAddress';

function WaysIn(): ReactElement {
  const {
    data: status,
    error,
    refetch,
  } = useApiQuery(authRoutes.status, undefined, { gcTime: 0, retry: false });
  if (status?.needsSetup) return <Redirect href="/setup" />;
  if (status?.demo) return <DemoSignIn />;
  return (
    <>
      <CodeSignIn
        sendsMail={status?.sendsMail ?? true}
        serverProblem={<InlineError error={error} onRetry={refetch} />}
      />
      <PasskeySignIn />
    </>
  );
}

export function SignIn(): ReactElement {
  const t = useT();
  const address = useSessionStore((state) => state.serverUrl);
  const isPhoneApp = Platform.OS !== 'web';
  return (
    <AuthFrame title={t('signIn.title')}>
      {isPhoneApp && !address ? <ServerAddress /> : <WaysIn />}
      {isPhoneApp && Boolean(address) && (
        <Button
          compact
          variant="ghost"
          label={t('signIn.changeServer', { address })}
          onPress={() => void setServerUrl('')}
        />
      )}
    </AuthFrame>
  );
}
