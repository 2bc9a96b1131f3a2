import { PACKED_MODELS } from './catalog.generated';
import type { ModelDefinition } from './definition';
import { unpackModel } from './packed';

const unpacked = new Map<number, ModelDefinition>();

export function builtInLabel(id: number): string | null {
  return PACKED_MODELS[id]?.[0] ?? null;
}

export function builtInDefinition(id: number): ModelDefinition | null {
  const packed = PACKED_MODELS[id];
  if (!packed) return null;
  const definition = unpacked.get(id) ?? unpackModel(id, packed);
  unpacked.set(id, definition);
  return definition;
}
