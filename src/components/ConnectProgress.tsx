import type { ReactNode } from 'react';
import type { Connecting } from '@/hooks/connect/useConnect';
import { t } from '@/i18n';
import { Button } from './Button';
import { Column } from './Stack';

/**
 * The stage of a running attempt. It takes the place of the button that started it, with Cancel
 * below, so that the second half of a double tap cancels nothing.
 */
export function ConnectProgress({ stage, cancel }: Omit<Connecting, 'start'>): ReactNode {
  if (!stage) return null;
  return (
    <Column gap="sm" aria-live="polite">
      <Button isBusy label={t.home.stages[stage]} />
      <Button kind="secondary" label={t.common.cancel} onPress={cancel} />
    </Column>
  );
}
