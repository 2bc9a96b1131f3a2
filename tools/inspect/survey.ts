import { setMaxListeners } from 'node:events';
import { causeOf } from '@/discovery/checks/causes';
import type { ScanSettings } from '@/discovery/scan/range';
import { isComplete } from '@/discovery/scan/scan';
import { formatUnitList } from '@/discovery/units/unit-list';
import { t } from '@/i18n';
import { describeFinding, describeTotals, wattsText } from '@/i18n/describe-findings';
import { describeMain } from '@/i18n/describe-overview';
import type { ConnectionPool } from '@/modbus/pool';
import { findingsOf } from '@/overview/site/findings';
import { totalsOf } from '@/overview/site/totals';
import { factsFrom } from '@/session/facts';
import { isBusy, type SurveyedDevice, type SurveyedHost, type SurveyReport } from '@/survey/report';
import { siteDevicesOf } from '@/survey/site-devices';
import { Survey } from '@/survey/survey';
import type { Print } from './output';
import { partData } from './overview';

interface Line {
  data: object;
  text: string;
}

function deviceLine({ key, target, finding, overview }: SurveyedDevice): Line {
  const { identity, listing } = factsFrom(finding);
  const map = listing.map && { id: listing.map };
  const main = overview?.parts[0] && describeMain(overview.parts[0]);
  return {
    data: {
      ...target,
      kind: finding.kind,
      ...identity,
      map,
      overview: overview?.parts.map(partData),
    },
    text: [key.padEnd(24), t.explanation.who(finding), identity.serial, main?.text]
      .filter(Boolean)
      .join('  '),
  };
}

/** Only for a host that gave no device, or that stopped answering. */
function hostLine({ host, failure }: SurveyedHost): Line | null {
  if (!failure) return null;
  const { target, fault } = failure;
  const message = t.problems.fault(fault);
  return {
    data: { host, port: target.port, cause: causeOf(fault, true), message },
    text: `${host.padEnd(24)}  ${message}`,
  };
}

/** Prints each device and host again only when its line has changed. */
function newsPrinter(print: (line: Line) => void): (report: SurveyReport) => void {
  const seen = new WeakSet<object>();
  const printed = new Map<string, string>();
  const offer = <Item extends object>(
    key: string,
    item: Item,
    lineOf: (item: Item) => Line | null
  ): void => {
    const line = seen.has(item) ? null : lineOf(item);
    seen.add(item);
    if (!line || printed.get(key) === JSON.stringify(line)) return;
    printed.set(key, JSON.stringify(line));
    print(line);
  };
  return ({ devices, hosts }) => {
    const busy = new Set(hosts.filter(isBusy).map(({ host }) => host));
    for (const device of devices) {
      // Unlike a row, a line cannot be taken back.
      if (!device.mayBeEcho || !busy.has(device.target.host)) offer(device.key, device, deviceLine);
    }
    for (const host of hosts) if (!isBusy(host)) offer(host.host, host, hostLine);
  };
}

export async function surveyCommand(
  pool: ConnectionPool,
  settings: ScanSettings,
  print: Print
): Promise<void> {
  // Every host listens for the survey's end, which Node would report as a leak.
  setMaxListeners(0);
  const startedAt = performance.now();
  const atMs = (): number => Math.round(performance.now() - startedAt);
  const printNews = newsPrinter(({ data, text }) => print({ ...data, atMs: atMs() }, () => [text]));
  const survey: Survey = new Survey(pool, settings, { onChange: () => printNews(survey.report) });
  const end = await survey.run();

  const { addresses, devices, hosts } = survey.report;
  const site = siteDevicesOf(devices);
  const [totals, found] = [totalsOf(site), findingsOf(site)];
  const findings = found.map(({ id, deviceId }) => {
    const { host, port, unitId } = devices.find(({ key }) => key === deviceId)?.target ?? {};
    return { host, port, unitId, id };
  });
  const unasked = hosts
    .filter(({ unitsLeft }) => unitsLeft.length > 0)
    .map(({ host, unitsLeft }) => ({ host, units: formatUnitList(unitsLeft) }));
  const cause = end === 'no-route' || end === 'denied' ? end : undefined;
  const hostState = hosts.some((host) => host.wasCutShort && host.speaksModbus) ? 'failed' : 'done';
  const state = isComplete(end) ? hostState : 'cancelled';
  const { probed, total } = addresses;
  const [{ power }, leftOut] = [totals, totals.bars.length - totals.counted];
  print({ state, cause, probed, total, power, leftOut, findings, unasked, atMs: atMs() }, () => [
    `${t.sweep.states[state === 'done' ? state : 'failed']}: ${probed}/${total} in ${atMs()} ms`,
    ...(cause ? [t.scan.interrupted[cause]] : []),
    ...(power === null ? [] : [`${describeTotals(totals).label}: ${wattsText(Number(power))}`]),
    ...found.map((finding) => `${finding.deviceId}: ${describeFinding(finding).status}`),
    ...unasked.map(({ host, units }) => `${host}: units ${units} were not asked`),
  ]);
}
