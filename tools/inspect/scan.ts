import { causeOf, kindOf } from '@/discovery/checks/causes';
import { identityIn } from '@/discovery/identify/inspect';
import { fallbackPortsOf, targetsOf, type ScanSettings } from '@/discovery/scan/range';
import { nameFound } from '@/discovery/name-found';
import { isComplete, scan } from '@/discovery/scan/scan';
import type { ScanResult } from '@/discovery/scan/scan-result';
import { addressToNumber } from '@/discovery/subnet';
import { t } from '@/i18n';
import { describeScanResult } from '@/i18n/describe';
import type { ConnectionPool } from '@/modbus/pool';
import type { Print } from './output';

function rowOf({ target: { host, port, unitId }, latencyMs, inspection }: ScanResult): object {
  if (inspection.kind === 'failed') {
    const { fault } = inspection;
    return {
      host,
      port,
      kind: kindOf(fault),
      unitId,
      cause: causeOf(fault),
      message: t.problems.fault(fault),
      latencyMs,
    };
  }
  return { host, port, kind: inspection.kind, unitId, ...identityIn(inspection), latencyMs };
}

export async function scanCommand(
  pool: ConnectionPool,
  settings: ScanSettings,
  print: Print
): Promise<void> {
  const targets = targetsOf(settings);
  const startedAt = performance.now();
  const atMs = (): number => Math.round(performance.now() - startedAt);
  const listed = new Map<string, ScanResult>();
  const refused: string[] = [];
  let probed = 0;

  const onResult = (result: ScanResult): void => {
    const address = t.scan.address(result.target, settings.port);
    const [row, before] = [rowOf(result), listed.get(address)];
    listed.set(address, result);
    if (before && JSON.stringify(rowOf(before)) === JSON.stringify(row)) return;
    const { kind, detail } = describeScanResult(result, settings.unitId);
    print({ ...row, atMs: atMs() }, () => [
      [address.padEnd(20), `${result.latencyMs} ms`.padStart(7), kind, detail].join('  '),
    ]);
  };
  const end = await scan(pool, targets, {
    concurrency: settings.concurrency,
    otherPorts: fallbackPortsOf(settings.port),
    onResult,
    onRefused: ({ host }) => void refused.push(host),
    onProgress: (progress) => void (probed = progress.probed),
  });
  const endMs = atMs();
  await Promise.all(
    [...listed.values()].map(async (result) => {
      const { target, inspection: finding } = result;
      if (finding.kind !== 'modbus') return;
      onResult({ ...result, inspection: (await nameFound(pool, { target, finding })).finding });
    })
  );

  refused.sort((a, b) => addressToNumber(a) - addressToNumber(b));
  const total = targets.length;
  const state = isComplete(end) ? 'done' : 'cancelled';
  const cause = end === 'no-route' || end === 'denied' ? end : undefined;
  print({ state, cause, probed, total, refused, atMs: endMs }, () => [
    `${t.scan.states[state]}: ${probed}/${total} in ${endMs} ms`,
    ...(cause ? [t.scan.interrupted[cause]] : []),
    ...(refused.length > 0 ? [t.scan.refused(refused.length, settings.port)] : []),
  ]);
}
