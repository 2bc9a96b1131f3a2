import { causeOf, kindOf } from '@/discovery/causes';
import type { ScanSettings } from '@/discovery/range';
import { scan, targetsOf, type ScanResult } from '@/discovery/scan';
import { addressToNumber } from '@/discovery/subnet';
import { t } from '@/i18n';
import { describeScanResult } from '@/i18n/describe';
import type { ConnectionPool } from '@/modbus/pool';
import type { Print } from './output';

function rowOf({ target: { host, unitId }, latencyMs, inspection }: ScanResult): object {
  if (inspection.kind === 'failed') {
    const { fault } = inspection;
    return {
      host,
      kind: kindOf(fault),
      unitId,
      cause: causeOf(fault),
      message: t.problems.fault(fault),
      latencyMs,
    };
  }
  const identity = inspection.kind === 'sunspec' ? inspection.identity : null;
  return { host, kind: inspection.kind, unitId, ...identity, latencyMs };
}

export async function scanCommand(
  pool: ConnectionPool,
  settings: ScanSettings,
  print: Print
): Promise<void> {
  const targets = targetsOf(settings);
  const startedAt = performance.now();
  const atMs = (): number => Math.round(performance.now() - startedAt);
  const printed = new Map<string, string>();
  const refused: string[] = [];
  let probed = 0;

  await scan(pool, targets, {
    concurrency: settings.concurrency,
    onResult: (result) => {
      const { host } = result.target;
      const row = rowOf(result);
      if (printed.get(host) === JSON.stringify(row)) return;
      printed.set(host, JSON.stringify(row));
      const { kind, detail } = describeScanResult(result, settings.unitId);
      print({ ...row, atMs: atMs() }, () => [
        [host.padEnd(15), `${result.latencyMs} ms`.padStart(7), kind, detail].join('  '),
      ]);
    },
    onClosed: ({ host }, fault) => void (causeOf(fault) === 'refused' && refused.push(host)),
    onProgress: (progress) => void (probed = progress.probed),
  });

  refused.sort((a, b) => addressToNumber(a) - addressToNumber(b));
  const total = targets.length;
  print({ state: 'done', probed, total, refused, atMs: atMs() }, () => [
    `${t.scan.states.done}: ${probed}/${total} in ${atMs()} ms`,
    ...(refused.length > 0 ? [t.scan.refused(refused.length, settings.port)] : []),
  ]);
}
