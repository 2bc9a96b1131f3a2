import { useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { needsAttention, useCheckAll } from '@/hooks/site/useCheckAll';
import { t } from '@/i18n';
import { useDevices } from '@/stores/devices.store';
import { useEnvironment } from '@/stores/environment.store';
import { useMonitors } from '@/services/device/monitors.service';
import { space } from '@/theme';
import { Button } from '../Button';
import { SectionTitle } from '../Card';
import { ReadingProgress } from '../site/ReadingProgress';
import { Column, Row } from '../Stack';

/** Heads the saved devices with their number, how many of them are in trouble, and Check all. */
export function SiteHeading(): ReactNode {
  const devices = useDevices((state) => state.devices);
  const monitors = useMonitors((all) => all);
  const troubled = useSyncExternalStore(
    (onChange) => {
      const stops = [...monitors.values()].map(({ store }) => store.subscribe(onChange));
      return () => stops.forEach((stop) => stop());
    },
    () => devices.filter(needsAttention).length
  );
  const online = useEnvironment((environment) => environment.online);
  const { progress, start, stop } = useCheckAll();
  if (devices.length === 0) return <SectionTitle text={t.home.saved} isFlush />;
  return (
    <View style={styles.heading}>
      {progress ? (
        <View style={styles.progress}>
          <ReadingProgress progress={progress} onStop={stop} />
        </View>
      ) : (
        <Row>
          <Column fill>
            <SectionTitle text={t.overview.site(devices.length, troubled)} isFlush />
          </Column>
          <Button kind="plain" label={t.checkAll.start} disabled={!online} onPress={start} />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The button's own height stands in for the gap above, so that no device is pushed off the screen.
  heading: { marginTop: -space.sm, paddingRight: space.xs },
  progress: { paddingLeft: space.xs },
});
