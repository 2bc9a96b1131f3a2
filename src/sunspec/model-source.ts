import type { PointSource } from '@/points/source';
import type { ModelDefinition, ModelRef } from './definition';
import { ModelReader } from './model-reader';

const definitionNumbers = new WeakMap<ModelDefinition, number>();
let definitionCount = 0;

/** Tells an imported definition from the built-in one, and from an earlier import. */
function numberOf(definition: ModelDefinition): number {
  const number = definitionNumbers.get(definition) ?? ++definitionCount;
  definitionNumbers.set(definition, number);
  return number;
}

/**
 * A model's points, or `only` those with the given names or paths. Without a definition they are
 * raw words.
 */
export function modelSource(
  model: ModelRef,
  definition: ModelDefinition | null,
  only?: readonly string[]
): PointSource {
  const { id, address, length } = model;
  const layout = definition ? numberOf(definition) : 'raw';
  return {
    key: `model ${id} ${address} ${length} ${layout} ${only?.join() ?? 'all'}`,
    isSelfChecking: true,
    open: (limit) => new ModelReader(model, definition, limit, only),
  };
}
