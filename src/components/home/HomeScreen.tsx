import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useConnectForm } from '@/hooks/connect/useConnectForm';
import { useSiteTitle } from '@/hooks/site/useSiteTitle';
import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';
import { previewNotice } from '@/platform/preview';
import { inSiteOrder } from '@/services/device/site-order';
import { useDevices } from '@/stores/devices.store';
import { Button } from '../Button';
import { EmptyCard } from '../Card';
import { DamageNotice } from '../DamageNotice';
import { NetworkNotice } from '../NetworkNotice';
import { ListScreen } from '../Screen';
import { ShareButton } from '../share/ShareButton';
import { ConnectCard } from './ConnectCard';
import { SavedDeviceRow } from './SavedDeviceRow';
import { SimulationCard } from './SimulationCard';
import { SiteHeading } from './SiteHeading';

/** Holds the form's state, so that typing does not draw the list again. */
function Actions(): ReactNode {
  const form = useConnectForm();
  return (
    <>
      {previewNotice && <SimulationCard notice={previewNotice} onPick={form.enter} />}
      <NetworkNotice />
      <DamageNotice />
      <ConnectCard form={form} />
      <Button
        kind="secondary"
        icon="radar"
        label={t.home.scan}
        disabled={!form.canConnect}
        onPress={() => router.navigate('/scan')}
      />
    </>
  );
}

export function HomeScreen(): ReactNode {
  const saved = useDevices((state) => state.devices);
  const devices = inSiteOrder(saved);
  const now = useNow(30000);
  return (
    <ListScreen
      isTab
      {...useSiteTitle()}
      action={devices.length > 0 && <ShareButton />}
      data={devices}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <SavedDeviceRow
          device={item}
          now={now}
          isFirst={index === 0}
          isLast={index === devices.length - 1}
        />
      )}
      footer={devices.length === 0 ? <EmptyCard text={t.home.empty} /> : null}
    >
      <Actions />
      <SiteHeading />
    </ListScreen>
  );
}
