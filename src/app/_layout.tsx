import { Stack, type ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Backdrop } from '@/components/Screen';
import { DialogHost } from '@/components/shell/DialogHost';
import { FailureScreen } from '@/components/shell/FailureScreen';
import { Providers } from '@/components/shell/Providers';
import { ToastHost } from '@/components/shell/ToastHost';
import { useStartUp } from '@/hooks/useStartUp';
import { t } from '@/i18n';
import { describeError } from '@/i18n/describe';
import { NewerSchema } from '@/services/app/storage.service';
import { usePalette } from '@/theme';

void SplashScreen.preventAutoHideAsync();

/** A link into the app still has Home beneath it. */
export const unstable_settings = { anchor: '(tabs)' };

function Routes(): ReactNode {
  const startUp = useStartUp();
  const contentStyle = { backgroundColor: usePalette().base };
  if (startUp.state === 'failed') {
    const { error, retry, setAside } = startUp;
    const text = error instanceof NewerSchema ? t.startUp.newer : t.startUp.body;
    return (
      <FailureScreen
        title={t.startUp.title}
        text={text}
        detail={describeError(error)}
        onRetry={retry}
      >
        {setAside && <Button kind="secondary" label={t.startUp.setAside} onPress={setAside} />}
      </FailureScreen>
    );
  }
  if (startUp.state === 'loading') return <Backdrop />;
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: 'fade',
        animationDuration: 200,
        contentStyle,
      }}
    >
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="write" options={{ animation: 'slide_from_bottom' }} />
      <Stack.Screen name="device/[id]/value" options={{ animation: 'slide_from_bottom' }} />
    </Stack>
  );
}

export default function RootLayout(): ReactNode {
  return (
    <Providers>
      <DialogHost>
        <Routes />
      </DialogHost>
      <ToastHost />
    </Providers>
  );
}

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Providers>
      <FailureScreen
        title={t.startUp.crashed}
        text={t.startUp.crashedBody}
        detail={error.message}
        onRetry={() => void retry()}
      />
    </Providers>
  );
}
