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
function withInputsJoined(described: DatedFacts[]): DatedFacts[] {
  return described.map((facts) => {
    if (!facts.inputs) return facts;
    const twins = described.filter(({ modelId }) => modelId === facts.modelId);
    const inputs = twins.flatMap((twin) => twin.inputs ?? []);
    return { ...facts, inputs, isOld: twins.some(({ isOld }) => isOld) };
  });
}

/** The inputs of the first model that gives any, or else the total of all inputs. */
function inputsOf(all: DatedFacts[]): { inputs: DcInput[]; isOld: boolean } {
  const choices = [
    ...all.map(({ inputs = [], isOld }) => ({ inputs, isOld })),
    ...all.map(({ dcTotal = {}, isOld }) => ({ inputs: [dcTotal], isOld })),
  ];
  return choices.find(({ inputs }) => inputs.some(hasValue)) ?? { inputs: [], isOld: false };
}

/** An alarm counts whichever model raises it, and once. */
function alarmsOf(all: DatedFacts[]): Alarm[] {
  const alarms = all.flatMap(({ alarms = [], inputs = [] }): Alarm[] => [
    ...alarms.map((id) => ({ id })),
    ...inputs.flatMap((each, index) => (each.alarms ?? []).map((id) => ({ id, input: index + 1 }))),
  ]);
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
  const values = all.reduce<PartFigures>(
    (earlier, facts) => ({ ...dated(facts.values ?? {}, facts.isOld), ...earlier }),
    dated(inputFigures(dc.inputs), dc.isOld)
  );
  const isOld = values[mainRoleOf({ role, values })]?.isOld ?? main.isOld;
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
        dc.inputs.flatMap(({ name }, index) => (name ? [[index + 1, name]] : []))
      ),
      isSinglePhase: main.isSinglePhase ?? false,
      isOld,
      positiveGrid,
      positiveBattery,
    },
  ];
}

/** The inverters, meters and batteries that these readings show, in the order of their feeds. */
export function overviewOf(reads: readonly FeedReading[]): Part[] {
  const byPart = new Map<string, DatedFacts[]>();
  for (const { feed, readings, isOld = false } of reads) {
    for (const facts of feed.describe(readings)) {
      const added = { ...facts, modelId: feed.model?.id, isOld };
      byPart.set(facts.key, [...(byPart.get(facts.key) ?? []), added]);
    }
  }
  return [...byPart.values()].map(withInputsJoined).flatMap(partOf);
}
