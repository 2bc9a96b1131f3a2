import { builtInDefinition } from '@/sunspec/catalog';
import type { ModelDefinition, ModelRef } from '@/sunspec/definition';
import { layOut } from '@/sunspec/layout';
import { RAW_WORD, type Slot } from '@/points/slot';
import { POINT_TYPES } from '@/points/point-types';
import { RegisterMap } from './registers';

/** Raw, unscaled values by path, such as `{ W: 1234, W_SF: -1, 'module[0].DCW': 5 }`. */
export type RawValues = Record<string, number | bigint | string>;

export interface ModelSpec {
  id: number;
  /** Points that are left out are "not implemented". */
  values?: RawValues;
  /** By default the defined length, with no repeats of a group that fills the model. */
  length?: number;
  /** The body of a model that has no definition. */
  words?: number[];
  definition?: ModelDefinition;
}

export interface PlacedModel extends ModelRef {
  slots: Slot[];
}

function markerOf({ point }: Slot): number[] {
  const filled = (first: number, rest: number): number[] =>
    Array.from({ length: point.size }, (_, index) => (index === 0 ? first : rest));
  const candidates = [filled(0, 0), filled(0xffff, 0xffff), filled(0x8000, 0)];
  return candidates.find(POINT_TYPES[point.type].isMarker) ?? filled(0, 0);
}

function wordsOf({ point, path }: Slot, value: RawValues[string]): number[] {
  const type = POINT_TYPES[point.type];
  if ('min' in type) return type.encode(BigInt(value));
  if (type.family === 'float') return type.encode(Number(value));
  const words = type.encode(String(value), point.size);
  if (!words) throw new Error(`${path} cannot hold ${value}`);
  return words;
}

function place(spec: ModelSpec, address: number): PlacedModel {
  const { id, values = {}, words } = spec;
  const definition = words ? null : (spec.definition ?? builtInDefinition(id));
  const slotsAt = (length: number): Slot[] => {
    const { counters } = layOut(definition, { id, address, length }, () => undefined);
    const counts = new Map(counters.map(({ start, path }) => [start, Number(values[path] ?? 0)]));
    return layOut(definition, { id, address, length }, (at) => counts.get(at)).slots;
  };
  const isFixed = ({ point, section }: Slot): boolean =>
    point !== RAW_WORD && section?.group.count !== 0;
  const length =
    spec.length ??
    words?.length ??
    slotsAt(4000)
      .filter(isFixed)
      .reduce((sum, { point }) => sum + point.size, 0);
  return { id, address, length, slots: slotsAt(length) };
}

/** The holding registers of a SunSpec device, built from point values. */
export class SunSpecImage extends RegisterMap {
  readonly models: PlacedModel[] = [];
  /** The address of the end marker. */
  readonly end: number;

  constructor(specs: ModelSpec[], { base = 40000, endMarker = [0xffff, 0] } = {}) {
    super();
    this.set('holding', base, [0x5375, 0x6e53]);
    let address = base + 2;
    for (const spec of specs) {
      const model = place(spec, address);
      this.set('holding', address, [
        model.id,
        model.length,
        ...(spec.words ?? model.slots.flatMap(markerOf)),
      ]);
      this.write(model, spec.values ?? {});
      this.models.push(model);
      address += 2 + model.length;
    }
    this.end = address;
    this.set('holding', address, endMarker);
  }

  /** The first model with this ID. */
  model(id: number): PlacedModel {
    const model = this.models.find((each) => each.id === id);
    if (!model) throw new Error(`no model ${id}`);
    return model;
  }

  slot(model: number | PlacedModel, path: string): Slot {
    const { slots } = typeof model === 'number' ? this.model(model) : model;
    const slot = slots.find((each) => each.path === path);
    if (!slot) throw new Error(`no point ${path}`);
    return slot;
  }

  write(model: number | PlacedModel, values: RawValues): void {
    for (const [path, value] of Object.entries(values)) {
      const slot = this.slot(model, path);
      this.set('holding', slot.start, wordsOf(slot, value));
    }
  }

  /** The addresses that lie within a point, after its first register. */
  insides(): Set<number> {
    const slots = this.models.flatMap((model) => model.slots);
    return new Set(
      slots.flatMap(({ start, point }) =>
        Array.from({ length: point.size - 1 }, (_, index) => start + index + 1)
      )
    );
  }
}

export function commonModel(values: RawValues = {}): ModelSpec {
  return { id: 1, values: { Mn: 'Acme', Md: 'S5', SN: 'A1001', Vr: '1.2', DA: 1, ...values } };
}
