import type { Figure, Figures } from '@/points/roles';
import type { DcInput, FeedReading, PartFacts } from './feed';
import { idleInputs, opposedPhase } from './notes';
import { mainRoleOf, type Alarm, type Part, type PartFigures } from './part';

type DatedFacts = PartFacts & { modelId?: number; isOld: boolean };

const DC_QUANTITIES = ['volts', 'amps', 'watts'] as const;

const hasValue = (input: DcInput): boolean => DC_QUANTITIES.some((quantity) => input[quantity]);

function dated(values: Figures, isOld: boolean): PartFigures {
  if (!isOld) return values;
  return Object.fromEntries(
    Object.entries(values).map(([role, figure]) => [role, figure && { ...figure, isOld }])
  );
}

function inputFigures(inputs: DcInput[]): Figures {
  return Object.fromEntries(
    inputs.flatMap((input, index) =>
      DC_QUANTITIES.flatMap((quantity): [string, Figure][] => {
        const figure = input[quantity];
        return figure ? [[`dc${index + 1}-${quantity}`, figure]] : [];
      })
    )
  );
}

/** Inputs are counted on through all models with one ID. */
function withInputsCountedOn(described: DatedFacts[]): DatedFacts[] {
  return described.map((facts, index) => {
    if (!facts.inputs) return facts;
    const earlier = described
      .slice(0, index)
      .filter(({ key, modelId }) => key === facts.key && modelId === facts.modelId)
      .flatMap(({ inputs = [] }) => inputs.map(() => ({})));
    return { ...facts, inputs: [...earlier, ...facts.inputs] };
  });
}

/** The inputs of the first model that gives any, or else the total of all inputs. */
function inputsOf(all: DatedFacts[]): Pick<DatedFacts, 'inputs' | 'isOld'>[] {
  const first = all.find(({ inputs }) => inputs?.some(hasValue));
  if (first) return all.filter(({ modelId }) => modelId === first.modelId);
  const totals = all.map(({ dcTotal = {}, isOld }) => ({ inputs: [dcTotal], isOld }));
  return totals.filter(({ inputs }) => inputs.some(hasValue)).slice(0, 1);
}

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

function partOf(described: DatedFacts[]): Part[] {
  const all = [
    ...described.filter(({ isOld }) => !isOld),
    ...described.filter(({ isOld }) => isOld),
  ];
  const main = all.find(({ provesPart }) => provesPart);
  if (!main) return [];

  const { key, role, title, positiveGrid, positiveBattery } = main;
  const dc = inputsOf(all);
  const values = [
    ...dc.map(({ inputs = [], isOld }) => dated(inputFigures(inputs), isOld)),
    ...all.map((facts) => dated(facts.values ?? {}, facts.isOld)),
  ].reduce((earlier, later) => ({ ...later, ...earlier }));
  const mainRole = mainRoleOf({ role, values });
  const unread = all.flatMap((facts) => facts.unread ?? []);
  const figure = values[mainRole];
  const isOld = figure ? !!figure.isOld : main.isOld || unread.includes(mainRole);
  const notes = [
    ...(role === 'meter' ? opposedPhase(values) : []),
    ...(main.hasPairedInputs ? [] : idleInputs(values)),
  ];
  return [
    {
      key,
      role,
      title,
      state: all.find((facts) => facts.state && (isOld || !facts.isOld))?.state ?? null,
      alarms: alarmsOf(all),
      notes,
      values,
      inputNames: Object.fromEntries(
        dc.flatMap(({ inputs = [] }) =>
          inputs.flatMap(({ name }, index) => (name ? [[index + 1, name]] : []))
        )
      ),
      isSinglePhase: main.isSinglePhase ?? false,
      isOld,
      ...(unread.includes('alarm') && { hasUnreadAlarms: true }),
      positiveGrid,
      positiveBattery,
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
  ].flatMap((each) => withInputsCountedOn(each.flatMap(factsOf)));
  const keys = new Set(described.map(({ key }) => key));
  return [...keys].flatMap((key) => partOf(described.filter((facts) => facts.key === key)));
}
