import type { State } from '@/points/roles';
import type { DatedFacts, FeedReading } from './feed';
import { runningStateOf } from './flow';
import { inputsOf, withInputsNumbered } from './inputs';
import { idleInputs, opposedPhase } from './notes';
import { dated, mainRoleOf, type Alarm, type Part } from './part';

/** An alarm counts whichever model raises it, and once. */
function alarmsOf(all: DatedFacts[]): Alarm[] {
  const alarms = all.flatMap(({ alarms = [], inputs = [], isOld }): Alarm[] =>
    [
      ...alarms.map((id) => ({ id })),
      ...inputs.flatMap((each, index) =>
        (each.alarms ?? []).map((id) => ({ id, input: index + 1 }))
      ),
    ].map((alarm) => (isOld ? { ...alarm, isOld } : alarm))
  );
  // Only some meter models begin their symbols with M_EVENT_.
  const nameOf = ({ id, input }: Alarm): string => `${id.replace('M_EVENT_', '')} ${input}`;
  const names = alarms.map(nameOf);
  return alarms.filter((alarm, index) => names.indexOf(nameOf(alarm)) === index);
}

/** A fault counts whichever source reports it. A maker's own state says more than "producing". */
function stateOf(all: DatedFacts[]): State | null {
  const states = all.flatMap(({ state }) => state ?? []);
  if (states.includes('fault')) return 'fault';
  const own = all.find(({ state, modelId }) => state && modelId === undefined);
  return (states[0] === 'producing' && own?.state) || (states[0] ?? null);
}

const rankOf = ({ isOld, comesFirst }: DatedFacts): number =>
  2 * Number(isOld) + Number(!comesFirst);

function partOf(described: DatedFacts[], hasBattery: boolean): Part[] {
  const all = [0, 1, 2, 3].flatMap((rank) => described.filter((facts) => rankOf(facts) === rank));
  const main = all.find(({ provesPart }) => provesPart);
  if (!main) return [];

  const { key, role, title } = main;
  const stated = <Key extends keyof DatedFacts>(name: Key): DatedFacts[Key] | undefined =>
    all.find((facts) => facts[name])?.[name];
  const hasBatteryOnDcSide = hasBattery && stated('hasBatteryOnDcSide');
  const inputs = inputsOf(all, hasBatteryOnDcSide);
  const values = all.reduce(
    (earlier, facts) => ({ ...dated(facts.values ?? {}, facts.isOld), ...earlier }),
    inputs.values
  );
  const mainRole = mainRoleOf({ role, values });
  const unread = all.flatMap((facts) => facts.unread ?? []);
  const figure = values[mainRole];
  const isOld = figure ? !!figure.isOld : main.isOld || unread.includes(mainRole);
  const notes = [
    ...(role === 'meter' ? opposedPhase(values) : []),
    ...(stated('hasPairedInputs') ? [] : idleInputs(values)),
  ];
  return [
    {
      key,
      role,
      title,
      state: stateOf(all.filter((facts) => isOld || !facts.isOld)),
      alarms: alarmsOf(all),
      notes,
      values,
      inputNames: inputs.inputNames,
      isSinglePhase: main.isSinglePhase ?? false,
      isOld,
      ...(unread.includes('alarm') && { hasUnreadAlarms: true }),
      isAtGrid: stated('isAtGrid'),
      hasBatteryOnDcSide,
      runsAllNight: stated('runsAllNight'),
      positiveGrid: stated('positiveGrid'),
      // A sign holds only for the source that gave the figure.
      positiveBattery: all.find((facts) => facts.values?.['battery-power'])?.positiveBattery,
    },
  ];
}

const factsOf = ({ feed, readings, isOld = false }: FeedReading): DatedFacts[] =>
  feed.describe(readings).map((facts) => ({ ...facts, modelId: feed.model?.id, isOld }));

const asLastKnown = ({ feed, readings, lastKnown = readings }: FeedReading): FeedReading => ({
  feed,
  readings: lastKnown,
  isOld: true,
});

/** The inverters, meters and batteries that these readings show, in the order of their feeds. */
export function overviewOf(reads: readonly FeedReading[]): Part[] {
  const described = [
    reads,
    reads.some(({ lastKnown }) => lastKnown) ? reads.map(asLastKnown) : [],
  ].flatMap((each) => withInputsNumbered(each.flatMap(factsOf)));
  const keys = new Set(described.filter(({ provesPart }) => provesPart).map(({ key }) => key));
  const hasBattery = described.some(({ role, provesPart }) => role === 'battery' && provesPart);
  const parts = [...keys].flatMap((key) =>
    partOf(
      described.filter((facts) => facts.key === key),
      hasBattery
    )
  );
  return parts.map((part) =>
    part.state === 'producing' ? { ...part, state: runningStateOf(part, parts) } : part
  );
}
