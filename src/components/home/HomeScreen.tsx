import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useConnectForm } from '@/hooks/connect/useConnectForm';
import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';
import { previewNotice } from '@/platform/preview';
import { useDevices } from '@/stores/devices.store';
import { Button } from '../Button';
import { EmptyCard, SectionTitle } from '../Card';
import { NetworkNotice } from '../NetworkNotice';
import { ListScreen } from '../Screen';
import { ConnectCard } from './ConnectCard';
import { SavedDeviceCard } from './SavedDeviceCard';
import { SimulationCard } from './SimulationCard';

/** Holds the form's state, so that typing does not draw the list again. */
function Actions(): ReactNode {
  const form = useConnectForm();
  return (
    <>
      {previewNotice && <SimulationCard notice={previewNotice} onPick={form.enter} />}
      <NetworkNotice />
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
  const devices = useDevices((state) => state.devices);
  const now = useNow(30000);
  return (
    <ListScreen
      isTab
      title={t.common.appName}
      data={devices}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <SavedDeviceCard device={item} now={now} />}
      footer={devices.length === 0 ? <EmptyCard text={t.home.empty} /> : null}
    >
      <Actions />
      <SectionTitle text={t.home.saved} isFlush />
    </ListScreen>
  );
}
