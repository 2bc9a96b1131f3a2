import { causeOf } from '@/discovery/checks/causes';
import type { FoundDevice } from '@/discovery/checks/checks';
import { identityIn } from '@/discovery/identify/inspect';
import { parseRange } from '@/discovery/input';
import { nameFound } from '@/discovery/name-found';
import { Sweep } from '@/discovery/units/sweep';
import { parseUnitList } from '@/discovery/units/unit-list';
import { t } from '@/i18n';
import { faultOf } from '@/modbus/errors';
import type { ConnectionPool } from '@/modbus/pool';
import { TABLES } from '@/modbus/tables';
import type { Target } from '@/modbus/target';
import { InvalidInput, valid, type Print } from './output';

export async function unitsCommand(
  pool: ConnectionPool,
  target: Target,
  options: Record<'units' | 'table' | 'address' | 'count', string>,
  print: Print
): Promise<void> {
  const units = parseUnitList(options.units);
  if (!units.ok) throw new InvalidInput(t.sweep.listProblem(units.problem));
  const table = TABLES.find((each) => each === options.table.trim().toLowerCase());
  if (!table) throw new InvalidInput(`--table is one of ${TABLES.join(', ')}`);
  const landmark = valid(parseRange({ ...options, table }));
  const startedAt = performance.now();
  const atMs = (): number => Math.round(performance.now() - startedAt);

  const printUnit = ({ target: { unitId, timeoutMs }, finding }: FoundDevice): void => {
    const identity = identityIn(finding);
    print({ unitId, kind: finding.kind, ...identity, timeoutMs, atMs: atMs() }, () => [
      [t.sweep.unit(unitId).padEnd(8), t.explanation.who(finding), identity?.serial ?? '']
        .join('  ')
        .trimEnd(),
    ]);
  };
  const found = new Map<number, FoundDevice>();
  const onFound = (unit: FoundDevice): void => {
    if (found.get(unit.target.unitId)?.finding.kind !== unit.finding.kind) printUnit(unit);
    found.set(unit.target.unitId, unit);
  };
  const sweep = new Sweep(pool, target, { units: units.value, landmark, onFound });
  const fault = await sweep.run().then(() => undefined, faultOf);
  const endMs = atMs();
  for (const unit of found.values()) {
    const named = unit.finding.kind === 'modbus' && (await nameFound(pool, unit));
    if (named && identityIn(named.finding)) printUnit(named);
  }

  const { asked, total, ignoresUnitId } = sweep.progress;
  const state = fault ? 'failed' : 'done';
  const problem = fault && { cause: causeOf(fault), message: t.problems.fault(fault) };
  print({ state, asked, total, ignoresUnitId, ...problem, atMs: endMs }, () => [
    `${t.sweep.states[state]}: ${asked}/${total} in ${endMs} ms`,
    ...(problem ? [t.sweep.failed(problem.message)] : []),
    ...(ignoresUnitId ? [t.sweep.ignoresUnitId] : []),
  ]);
}
