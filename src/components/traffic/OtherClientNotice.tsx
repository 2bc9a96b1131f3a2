import type { ReactNode } from 'react';
import { t } from '@/i18n';
import type { Endpoint } from '@/modbus/socket';
import { hasOtherClient } from '@/modbus/traffic';
import { trafficWith, useTrafficLog } from '@/stores/traffic.store';
import { Notice } from '../Notice';

/** Shows while a bridge passes on replies that are meant for a logger. */
export function OtherClientNotice({ endpoint: { host, port } }: { endpoint: Endpoint }): ReactNode {
  const isShared = useTrafficLog((log) => hasOtherClient(trafficWith(host, log), port));
  return isShared && <Notice tone="primary" text={t.traffic.otherClient} />;
}
