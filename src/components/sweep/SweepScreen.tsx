import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { FoundDevice } from '@/discovery/checks/checks';
import { formatUnitList } from '@/discovery/units/unit-list';
import { useConnect } from '@/hooks/connect/useConnect';
import { openDevice, openOutcome } from '@/hooks/routes';
import { useSaveAll } from '@/hooks/sweep/useSaveAll';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useKeepAwakeWhile } from '@/hooks/useKeepAwakeWhile';
import { t } from '@/i18n';
import type { Target } from '@/modbus/target';
import { matchDevice } from '@/services/device/matching';
import { stopSweep } from '@/services/sweep/sweep.service';
import { useDevices } from '@/stores/devices.store';
import { useEnvironment } from '@/stores/environment.store';
import { useSweepJob, type SweepJob } from '@/stores/sweep.store';
import { space } from '@/theme';
import { Button } from '../Button';
import { EmptyCard } from '../Card';
import { GoneScreen } from '../GoneScreen';
import { NetworkNotice } from '../NetworkNotice';
import { Notice } from '../Notice';
import { ListScreen } from '../Screen';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { SweepCard } from './SweepCard';
import { UnitRow } from './UnitRow';

function Outcome({ job: { status, progress, found } }: { job: SweepJob }): ReactNode {
  if (status.state === 'failed')
    return <Notice text={t.sweep.failed(t.problems.fault(status.fault))} />;
  if (status.state === 'interrupted') return <Notice text={t.sweep.interrupted} />;
  if (progress.ignoresUnitId) {
    const more = status.state === 'running' ? [t.sweep.mayDiffer] : [];
    return <Notice tone="primary" text={[t.sweep.ignoresUnitId, ...more].join(' ')} />;
  }
  return status.state === 'done' && found.length === 0 && <EmptyCard text={t.sweep.nothingFound} />;
}

/** It saves those that look saved too: at a new site, a generic device only seems to be known. */
function SaveAllBar({
  found,
  areAllSaved,
}: {
  found: FoundDevice[];
  areAllSaved: boolean;
}): ReactNode {
  const { progress, missed, save } = useSaveAll();
  const online = useEnvironment((environment) => environment.online);
  useKeepAwakeWhile(progress !== null);
  return (
    <Column style={styles.bar}>
      <Row wrap spread gap="md">
        <Text variant="headline" role="heading">
          {t.sweep.found(found.length)}
        </Text>
        <Button
          icon="done-all"
          isBusy={progress !== null}
          label={progress ? t.sweep.saving(progress.done, progress.total) : t.sweep.saveAll}
          disabled={!online || (areAllSaved && !progress)}
          onPress={() => save(found)}
        />
      </Row>
      {missed.length > 0 && <Notice text={t.sweep.notSaved(formatUnitList(missed))} />}
    </Column>
  );
}

function Units({ job }: { job: SweepJob }): ReactNode {
  const { status, progress } = job;
  const isRunning = status.state === 'running';
  const found = progress.standIn && !isRunning ? [progress.standIn] : job.found;
  const devices = useDevices((state) => state.devices);
  const connecting = useConnect(openOutcome);
  const [opening, setOpening] = useState<Target>();
  const open = (target: Target): void => {
    if (connecting.stage) return;
    setOpening(target);
    connecting.start(target);
  };
  useKeepAwakeWhile(isRunning);
  useAnnouncement(
    status.state === 'done' ? `${t.sweep.states.done}. ${t.sweep.found(found.length)}` : null
  );
  useEffect(() => stopSweep, []);

  const rows = found.map((device) => {
    const match = matchDevice(devices, device.target, device.finding);
    return { device, saved: match.kind === 'same' ? match.saved : undefined };
  });
  const areAllSaved = rows.every(({ saved }) => saved);

  return (
    <ListScreen
      title={t.sweep.title}
      subtitle={t.sweep.where(job.target)}
      data={rows}
      keyExtractor={({ device }) => String(device.target.unitId)}
      renderItem={({ item, index }) => (
        <UnitRow
          {...item}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
          stage={item.device.target === opening ? connecting.stage : null}
          onPress={() => (item.saved ? openDevice(item.saved.id) : open(item.device.target))}
        />
      )}
    >
      <NetworkNotice />
      <SweepCard job={job} />
      <Outcome job={job} />
      {found.length > 0 && <SaveAllBar found={found} areAllSaved={areAllSaved} />}
    </ListScreen>
  );
}

export function SweepScreen(): ReactNode {
  const job = useSweepJob((state) => state.job);
  return job ? <Units job={job} /> : <GoneScreen />;
}

const styles = StyleSheet.create({
  bar: { paddingLeft: space.xs, paddingBottom: space.md },
});
