import { type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Stage } from '@/discovery/identify/inspect';
import { usualPortsBeside } from '@/discovery/scan/range';
import { isGateway } from '@/discovery/scan/scan-result';
import { openExplanation } from '@/hooks/routes';
import { reportError } from '@/hooks/useTask';
import { t } from '@/i18n';
import { describeScanResult } from '@/i18n/describe';
import type { Target } from '@/modbus/target';
import type { ResultRow } from '@/services/scan/scan-rows';
import { startScan } from '@/services/scan/scan.service';
import { useEnvironment } from '@/stores/environment.store';
import { isScanning, useScanJob } from '@/stores/scan.store';
import { space, type Tone } from '@/theme';
import { Button } from '../Button';
import { Card, Disclosure } from '../Card';
import type { IconName } from '../Icon';
import { Column } from '../Stack';
import { Text } from '../Text';
import { HostCard } from './HostCard';

interface ResultProps {
  row: ResultRow;
  /** Set while the row's device is being asked again. */
  stage: Stage | null;
  onOpen(row: ResultRow): void;
}

function noteOf(row: ResultRow): string {
  const { latencyMs, saved, savedBehind } = row;
  const hasAnswered = row.inspection.kind !== 'failed';
  const notes = [
    isGateway(row) && t.sweep.open,
    hasAnswered && latencyMs !== null && t.scan.latency(latencyMs),
    saved && t.scan.saved(saved.name),
    savedBehind > 0 && t.scan.savedBehind(savedBehind),
  ];
  return notes.filter(Boolean).join(' · ');
}

function symbolOf(row: ResultRow): { icon: IconName; tone: Tone } {
  if (row.inspection.kind !== 'failed') return { icon: 'memory', tone: 'primary' };
  return isGateway(row)
    ? { icon: 'hub', tone: 'primary' }
    : { icon: 'help-outline', tone: 'warning' };
}

export function ResultCard({ row, stage, onOpen }: ResultProps): ReactNode {
  const settings = useScanJob((job) => job.settings) ?? row.target;
  const { kind, detail } = describeScanResult(row, settings.unitId, row.saved);
  return (
    <HostCard
      {...symbolOf(row)}
      title={t.scan.address(row.target, settings.port)}
      subtitle={detail || t.device.kinds.sunspec}
      badge={kind}
      note={stage ? t.home.stages[stage] : noteOf(row)}
      onPress={() => onOpen(row)}
    />
  );
}

export function RefusedCard({ target }: { target: Target }): ReactNode {
  return (
    <HostCard
      icon="block"
      tone="muted"
      title={target.host}
      subtitle={t.scan.refusedPort(target.port)}
      badge={t.scan.refusedBadge}
      note=""
      onPress={() => openExplanation({ target, fault: { kind: 'connect', reason: 'refused' } })}
    />
  );
}

interface RefusalsProps {
  count: number;
  isOpen: boolean;
  onToggle(): void;
}

export function RefusalsCard({ count, isOpen, onToggle }: RefusalsProps): ReactNode {
  const settings = useScanJob((job) => job.settings);
  const otherPorts = useScanJob((job) => job.otherPorts);
  const isBusy = useScanJob(isScanning);
  const online = useEnvironment((environment) => environment.online);
  if (!settings) return null;
  const ports = usualPortsBeside(settings.port);
  return (
    <Column style={styles.refusals}>
      <Card isTight>
        <Disclosure
          label={t.scan.refused(count, settings.port)}
          isOpen={isOpen}
          onPress={onToggle}
        />
        {otherPorts.length > 0 ? (
          <Text variant="small" tone="muted" style={styles.tried}>
            {t.scan.triedPorts(ports)}
          </Text>
        ) : (
          <Button
            kind="plain"
            label={t.scan.tryPorts(ports)}
            disabled={isBusy || !online}
            onPress={() => void startScan(settings, ports).catch(reportError)}
          />
        )}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  refusals: { paddingVertical: space.sm },
  tried: { paddingBottom: space.md },
});
