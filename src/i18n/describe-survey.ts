import { DEFAULTS } from '@/discovery/input';
import { formatUnitList } from '@/discovery/units/unit-list';
import type { Target } from '@/modbus/target';
import type { Health } from '@/overview/health';
import type { SiteFinding } from '@/overview/site/findings';
import type { SurveyedHost } from '@/survey/report';
import { t } from '.';
import { describeFinding } from './describe-findings';

/** The usual units are asked first, which leaves gaps that nobody needs to read. */
const LONGEST_UNIT_LIST = 16;

/** An address without the port and the unit that go without saying. */
export function describePlace({
  host,
  port,
  unitId = DEFAULTS.unitId,
}: Pick<Target, 'host' | 'port'> & Partial<Target>): string {
  const address = port === DEFAULTS.port ? host : `${host}:${port}`;
  return unitId === DEFAULTS.unitId ? address : `${address} · ${t.scan.unit(unitId)}`;
}

export function describeUnitsLeft({ unitsLeft, wasCutShort }: SurveyedHost): string {
  const list = formatUnitList(unitsLeft).replaceAll(/, ?/g, ', ').replaceAll('-', '–');
  const left =
    list.length > LONGEST_UNIT_LIST ? t.scan.manyUnitsLeft(unitsLeft) : t.scan.unitsLeft(list);
  return [wasCutShort && t.scan.cutShort, unitsLeft.length > 0 && left].filter(Boolean).join('. ');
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
