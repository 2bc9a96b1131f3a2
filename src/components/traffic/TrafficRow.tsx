import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { t } from '@/i18n';
import type { Target } from '@/modbus/target';
import { MenuRow } from '../Menu';

/** The way to the Traffic screen, for a menu. */
export function TrafficRow({ target }: { target: Target }): ReactNode {
  return (
    <MenuRow
      leading="swap-vert"
      title={t.traffic.title}
      hint={t.traffic.hint}
      onPress={() => router.navigate({ pathname: '/traffic', params: { ...target } })}
    />
  );
}
