import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { loadStoredData, watchEnvironment } from '@/services/app/lifecycle.service';

type StartUp = { state: 'loading' | 'ready' } | { state: 'failed'; error: unknown; retry(): void };

/** Opens the stored data behind the splash screen. */
export function useStartUp(): StartUp {
  const [startUp, setStartUp] = useState<StartUp>({ state: 'loading' });

  useEffect(() => watchEnvironment(), []);
  useEffect(() => {
    const load = (): void =>
      void loadStoredData()
        .then(
          () => setStartUp({ state: 'ready' }),
          (error: unknown) => setStartUp({ state: 'failed', error, retry: load })
        )
        .finally(() => SplashScreen.hide());
    load();
  }, []);
  return startUp;
}
