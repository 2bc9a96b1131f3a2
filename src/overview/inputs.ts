import { sumOfFigures, type Figure, type Figures } from '@/points/roles';
import type { DatedFacts, DcInput } from './feed';
import { dated, type Part } from './part';

const DC_QUANTITIES = ['volts', 'amps', 'watts'] as const;

const hasValue = (input: DcInput): boolean => DC_QUANTITIES.some((quantity) => input[quantity]);

function figuresOf(inputs: DcInput[], isOld: boolean): Figures {
  const entries = inputs.flatMap((input, index) =>
    DC_QUANTITIES.flatMap((quantity): [string, Figure][] => {
      const figure = input[quantity];
      return figure ? [[`dc${index + 1}-${quantity}`, figure]] : [];
    })
  );
  return dated(Object.fromEntries(entries), isOld);
}

/** Until a storage model has said that there is none, a battery's input must not pass for a string. */
function lacksBattery(described: DatedFacts[]): boolean {
  const storage = described.filter(({ role }) => role === 'battery');
  return storage.some(({ isAbsent }) => isAbsent) && !storage.some(({ provesPart }) => provesPart);
}

/** Leaves the battery out of the inputs, and counts them on through all models with one ID. */
export function withInputsNumbered(described: DatedFacts[]): DatedFacts[] {
  const hasNoBattery = lacksBattery(described);
  return described.map((facts, index) => {
    const own = hasNoBattery ? (facts.inputsWithoutBattery ?? facts.inputs) : facts.inputs;
    if (!own || facts.modelId === undefined) return facts;
    const earlier = described
      .slice(0, index)
      .filter(({ key, modelId }) => key === facts.key && modelId === facts.modelId)
      .flatMap(({ inputs = [] }) => inputs.map(() => ({})));
    return { ...facts, inputs: [...earlier, ...own] };
  });
}

/** The inputs of the first source that gives any, with their solar power, or else the total of all inputs. */
export function inputsOf(
  all: DatedFacts[],
  hasBatteryOnDcSide = false
): Pick<Part, 'values' | 'inputNames'> {
  const first = all.find(({ inputs }) => inputs?.some(hasValue));
  if (!first) {
    // The total would show the battery as a string that works all night.
    if (hasBatteryOnDcSide) return { values: {}, inputNames: {} };
    const { dcTotal = {}, isOld = false } = all.find((each) => hasValue(each.dcTotal ?? {})) ?? {};
    return { values: figuresOf([dcTotal], isOld), inputNames: {} };
  }
  const sources = all.filter(({ modelId }) => modelId === first.modelId);
  const values = sources
    .map(({ inputs = [], isOld }) => figuresOf(inputs, isOld))
    .reduce((earlier, later) => ({ ...later, ...earlier }));
  const numbered = sources.flatMap(({ inputs = [] }) =>
    inputs.map((input, index) => ({ ...input, number: index + 1 }))
  );
  const strings = numbered.filter((input) => !input.use && (hasValue(input) || input.isUnread));
  const watts = [...new Set(strings.map(({ number }) => number))].map(
    (n) => values[`dc${n}-watts`]
  );
  // Only a model is sure to list every input.
  const solar = first.modelId === undefined ? undefined : sumOfFigures(watts);
  return {
    values: { ...values, ...(solar && { 'solar-power': solar }) },
    inputNames: Object.fromEntries(
      numbered.flatMap(({ number, name }) => (name ? [[number, name]] : []))
    ),
  };
}
