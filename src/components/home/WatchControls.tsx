import type { ReactNode } from 'react';
import { useNow } from '@/hooks/useNow';
import { reportError } from '@/hooks/useTask';
import { t } from '@/i18n';
import { useWatch, watchSite } from '@/services/site/watch.service';
import { useEnvironment } from '@/stores/environment.store';
import { useReach } from '@/stores/reach.store';
import { Badge } from '../Badge';
import { Button, IconButton } from '../Button';

/** `children` stand in its place while the site is not watched. */
export function WatchBadge({ children }: { children?: ReactNode }): ReactNode {
  const watch = useWatch((state) => state);
  const isCutOff = useReach((reach) => reach.isCutOff);
  const now = useNow(10000);
  if (!watch) return children;
  if (watch.isWaiting) return <Badge tone="warning" text={t.watch.waiting} />;
  if (isCutOff) return <Badge tone="warning" text={t.watch.cutOff} />;
  return <Badge tone="success" text={t.watch.running(Math.floor((now - watch.since) / 60000))} />;
}

export function WatchButton(): ReactNode {
  const watch = useWatch((state) => state);
  const online = useEnvironment((environment) => environment.online);
  if (watch) return <IconButton icon="pause" label={t.watch.stop} onPress={watch.stop} />;
  return (
    <Button
      kind="plain"
      icon="play-arrow"
      label={t.watch.start}
      disabled={!online}
      onPress={() => void watchSite().catch(reportError)}
    />
  );
}
