import { COMMON_MODEL_ID, type ModelRef } from './definition';

/** Each Common model starts a set, as SolarEdge's meters do behind their inverter. */
export function setsOf(models: readonly ModelRef[]): ModelRef[][] {
  const sets: ModelRef[][] = [];
  for (const model of models) {
    const current = model.id === COMMON_MODEL_ID ? undefined : sets.at(-1);
    if (current) current.push(model);
    else sets.push([model]);
  }
  return sets;
}

/** The Common model that says who the device is. Later ones name what is attached to it. */
export function ownCommonModel(models: readonly ModelRef[]): ModelRef | undefined {
  return models.find(({ id }) => id === COMMON_MODEL_ID);
}
