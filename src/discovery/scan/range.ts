import type { Target } from '@/modbus/target';
import { fail, ok, type Result } from '@/utils/result';
import {
  combine,
  DEFAULTS,
  hostRangeIn,
  MAX_SCAN_HOSTS,
  parseAddress,
  parsePort,
  parseQuantity,
} from '../input';
import type { Address, FormProblems, Parsed } from '../input';
import { addressToNumber, hostsOf, numberToAddress, type HostRange, type Subnet } from '../subnet';
import { USUAL_PORTS } from '../usual';

export interface ScanSettings extends HostRange {
  port: number;
  unitId: number;
  timeoutMs: number;
  concurrency: number;
}

export type ScanFields = Record<keyof ScanSettings, string>;

export function countHosts({ start, end }: HostRange): number {
  return addressToNumber(end) - addressToNumber(start) + 1;
}

export function listHosts(range: HostRange): string[] {
  const first = addressToNumber(range.start);
  return Array.from({ length: countHosts(range) }, (_, index) => numberToAddress(first + index));
}

export function targetsOf(settings: ScanSettings): Target[] {
  const { port, unitId, timeoutMs } = settings;
  const shared = { port, unitId, timeoutMs, pauseMs: 0, framing: 'tcp' } as const;
  return listHosts(settings).map((host) => ({ host, ...shared }));
}

export const usualPortsBeside = (port: number): number[] =>
  USUAL_PORTS.filter((each) => each !== port);

/** What a host that refuses `port` is tried on unasked. Another port was the user's own choice. */
export const fallbackPortsOf = (port: number): number[] =>
  port === DEFAULTS.port ? usualPortsBeside(port) : [];

function parseEnd(start: Parsed<Address>, end: Parsed<Address>): Parsed<string> {
  if (!end.ok) return end;
  const count = start.ok ? countHosts({ start: start.value.host, end: end.value.host }) : 1;
  if (count < 1) return fail({ kind: 'range-reversed' });
  return count > MAX_SCAN_HOSTS ? fail({ kind: 'range-too-large' }) : ok(end.value.host);
}

/** A whole range in the start field wins over the end field. */
export function parseScan(
  fields: ScanFields
): Result<ScanSettings, FormProblems<keyof ScanSettings>> {
  const range = hostRangeIn(fields.start) ?? fields;
  const [start, end] = [parseAddress(range.start), parseAddress(range.end)];
  return combine<ScanSettings>({
    start: start.ok ? ok(start.value.host) : start,
    end: parseEnd(start, end),
    port: parsePort(fields.port, start.ok && start.value.port ? start : end),
    unitId: parseQuantity('unitId', fields.unitId),
    timeoutMs: parseQuantity('timeoutMs', fields.timeoutMs),
    concurrency: parseQuantity('concurrency', fields.concurrency),
  });
}

/** The subnet's hosts, or the phone's own /24 where the subnet is too large to scan. */
export function suggestRange(subnet: Subnet): HostRange & { isNarrowed: boolean } {
  const isNarrowed = countHosts(hostsOf(subnet)) > MAX_SCAN_HOSTS;
  return { ...hostsOf(isNarrowed ? { ...subnet, netmask: '255.255.255.0' } : subnet), isNarrowed };
}
