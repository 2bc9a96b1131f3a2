import type { ReactNode } from 'react';
import { reportError } from '@/hooks/useTask';
import { t } from '@/i18n';
import { openSystemSettings } from '@/platform/permission';
import { useEnvironment } from '@/stores/environment.store';
import { Notice } from './Notice';

export const OPEN_SETTINGS = {
  label: t.explanation.openSettings,
  onPress: (): void => void openSystemSettings().catch(reportError),
};

/** What is wrong on the phone's side, if anything. */
export function NetworkNotice(): ReactNode {
  const online = useEnvironment((environment) => environment.online);
  const isDenied = useEnvironment((environment) => environment.isDenied);
  if (!online) return <Notice text={t.network.offline} />;
  return isDenied && <Notice text={t.network.denied} action={OPEN_SETTINGS} />;
}
