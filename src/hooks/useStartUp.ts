import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { t } from '@/i18n';
import { setDatabaseAside } from '@/platform/database';
import { loadStoredData, watchEnvironment } from '@/services/app/lifecycle.service';
import { confirm } from '@/stores/overlays.store';
import { reportError } from './useTask';

/** The file is sound after these, and setting it aside would only hide it. */
const PASSING_FAILURE = /locked|busy|is full|access handle|NoModificationAllowed/i;

type StartUp =
  | { state: 'loading' | 'ready' }
  | { state: 'failed'; error: unknown; retry(): void; setAside?(): void };

/** Opens the stored data behind the splash screen. */
export function useStartUp(): StartUp {
  const [startUp, setStartUp] = useState<StartUp>({ state: 'loading' });

  useEffect(() => watchEnvironment(), []);
  useEffect(() => {
    const load = (): void =>
      void loadStoredData()
        .then(() => setStartUp({ state: 'ready' }), fail)
        .finally(() => SplashScreen.hide());

    const askToSetAside = async (): Promise<void> => {
      const { title, body, answer } = t.startUp.setAsideQuestion;
      if (!(await confirm(title, body, answer))) return;
      await setDatabaseAside();
      load();
    };

    function fail(error: unknown): void {
      const isPassing = PASSING_FAILURE.test(String(error));
      const setAside = isPassing ? undefined : () => void askToSetAside().catch(reportError);
      setStartUp({ state: 'failed', error, retry: load, setAside });
    }
    load();
  }, []);
  return startUp;
}
