import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usualPortsBeside } from '@/discovery/range';
import type { ScanResult } from '@/discovery/scan-result';
import { openExplanation } from '@/hooks/routes';
import { useIsSaved } from '@/hooks/scan/useScanRows';
import { reportError } from '@/hooks/useTask';
import { t } from '@/i18n';
import { describeScanResult } from '@/i18n/describe';
import type { Target } from '@/modbus/target';
import { startScan } from '@/services/scan/scan.service';
import { useEnvironment } from '@/stores/environment.store';
import { isScanning, useScanJob } from '@/stores/scan.store';
import { space } from '@/theme';
import { Button } from '../Button';
import { Card, Disclosure } from '../Card';
import { HostCard, KIND_ICONS, KIND_TONES } from '../HostCard';
import { Column } from '../Stack';
import { Text } from '../Text';

interface ResultProps {
  result: ScanResult;
  onOpen(result: ScanResult): void;
}

export const ResultRow = memo(function ResultRow({ result, onOpen }: ResultProps): ReactNode {
  const { target, inspection, latencyMs } = result;
  const settings = useScanJob((job) => job.settings) ?? target;
  const isSaved = useIsSaved(result);
  const { kind, detail } = describeScanResult(result, settings.unitId);
  return (
    <HostCard
      icon={inspection.kind === 'failed' ? 'help-outline' : KIND_ICONS[inspection.kind]}
      tone={inspection.kind === 'failed' ? 'warning' : KIND_TONES[inspection.kind]}
      title={t.scan.address(target, settings.port)}
      subtitle={detail || t.device.kinds.sunspec}
      badge={kind}
      note={t.scan.note(latencyMs, isSaved)}
      onPress={() => onOpen(result)}
    />
  );
});

export function RefusedRow({ target }: { target: Target }): ReactNode {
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
