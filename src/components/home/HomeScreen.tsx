import type { ReactNode } from 'react';
import { useConnectForm } from '@/hooks/connect/useConnectForm';
import { homeRows } from '@/hooks/site/homeRows';
import { useSiteGlance } from '@/hooks/site/useSiteGlance';
import { useSiteTitle } from '@/hooks/site/useSiteTitle';
import { useKeepAwakeWhile } from '@/hooks/useKeepAwakeWhile';
import { t } from '@/i18n';
import { previewNotice } from '@/platform/preview';
import { useIsWatching } from '@/services/site/watch.service';
import { EmptyCard } from '../Card';
import { DamageNotice } from '../DamageNotice';
import { NetworkNotice } from '../NetworkNotice';
import { ListScreen } from '../Screen';
import { ShareButton } from '../share/ShareButton';
import { ConnectCard } from './ConnectCard';
import { SavedDeviceRow } from './SavedDeviceRow';
import { SimulationCard } from './SimulationCard';
import { FindingsHeading, OthersHeading } from './SiteHeading';
import { TotalCard } from './TotalCard';

/** Holds the form's state, so that typing does not draw the list again. */
function Actions({ isCompact }: { isCompact: boolean }): ReactNode {
  const form = useConnectForm();
  return (
    <>
      {previewNotice && (
        <SimulationCard notice={previewNotice} isCompact={isCompact} onPick={form.enter} />
      )}
      <NetworkNotice />
      <DamageNotice />
      <ConnectCard form={form} isCompact={isCompact} />
    </>
  );
}

export function HomeScreen(): ReactNode {
  const site = useSiteGlance();
  const { devices, findings, totals } = site;
  const hasTotal = devices.length > 1 && totals.bars.length > 0;
  useKeepAwakeWhile(useIsWatching());
  return (
    <ListScreen
      isTab
      {...useSiteTitle()}
      action={devices.length > 0 && <ShareButton />}
      data={homeRows(site)}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.glance.id)}
      getItemType={(row) => (typeof row === 'string' ? row : 'device')}
      renderItem={({ item }) => {
        if (item === 'findings') return <FindingsHeading troubled={findings.length} />;
        if (item !== 'others') return <SavedDeviceRow row={item} site={site} />;
        return (
          <OthersHeading all={devices.length} troubled={findings.length} hasWatch={!hasTotal} />
        );
      }}
    >
      <Actions isCompact={hasTotal} />
      {hasTotal && <TotalCard site={site} />}
      {devices.length === 0 && <EmptyCard text={t.home.empty} />}
    </ListScreen>
  );
}
