import { DEFAULTS } from '@/discovery/input';
import { formatUnitList } from '@/discovery/units/unit-list';
import type { Target } from '@/modbus/target';
import type { Health } from '@/overview/health';
import type { SiteFinding } from '@/overview/site/findings';
import { t } from '.';
import { describeFinding } from './describe-findings';

/** A list of units that is longer than this takes more than two lines. */
const LONGEST_UNIT_LIST = 60;

/** An address without the port and the unit that go without saying. */
export function describePlace({
  host,
  port,
  unitId = DEFAULTS.unitId,
}: Pick<Target, 'host' | 'port'> & Partial<Target>): string {
  const address = port === DEFAULTS.port ? host : `${host}:${port}`;
  return unitId === DEFAULTS.unitId ? address : `${address} · ${t.scan.unit(unitId)}`;
}

export function describeUnitsLeft(units: readonly number[]): string {
  if (units.length === 0) return t.scan.cutShort;
  const list = formatUnitList(units).replaceAll(/, ?/g, ', ').replaceAll('-', '–');
  return list.length > LONGEST_UNIT_LIST
    ? t.scan.manyUnitsLeft(units.length)
    : t.scan.unitsLeft(list);
}

/** What is wrong behind a gateway: "1 is low", "3 need attention". */
export function describeTroubles(
  troubles: SiteFinding[]
): { status: string; health: Health } | null {
  if (troubles.length === 0) return null;
  const areLow = troubles.every(({ id }) => id === 'below-peers');
  return {
    status: areLow ? t.scan.low(troubles.length) : t.findings.heading(troubles.length),
    health: troubles.some((each) => describeFinding(each).health === 'bad') ? 'bad' : 'reduced',
  };
}
