import type { PointDefinition } from '@/points/point';
import { sectionsOf, type Section, type Slot } from '@/points/slot';
import { builtInDefinition, builtInLabel } from '@/sunspec/catalog';
import type { GroupDefinition } from '@/sunspec/definition';
import { t } from '.';

/** Keyed by the built-in points and groups themselves, so that an import keeps its own labels. */
let plainNames: Map<object, string | undefined> | undefined;

function collectPlainNames(): Map<object, string | undefined> {
  const found = new Map<object, string | undefined>();
  for (const [id, [, names]] of Object.entries(t.model.common)) {
    const collect = (group: Pick<GroupDefinition, 'points' | 'groups'>, prefix: string): void => {
      for (const point of group.points) found.set(point, names[prefix + point.name]);
      for (const child of group.groups) {
        found.set(child, names[child.name]);
        collect(child, `${child.name}.`);
      }
    };
    const definition = builtInDefinition(Number(id));
    if (definition) collect(definition, '');
  }
  return found;
}

function plainNameOf(pointOrGroup: object): string | undefined {
  return (plainNames ??= collectPlainNames()).get(pointOrGroup);
}

/** A built-in model's title, or null for an ID that has no definition. */
export function describeModel(id: number): string | null {
  return t.model.common[id]?.[0] ?? builtInLabel(id);
}

/** What a point is called in words: "Power" for `W`. */
export function describePoint(point: PointDefinition): string {
  return plainNameOf(point) ?? point.label ?? point.name;
}

/** A state or flag of `point` in words. Those of other than the common models stay as they are. */
export function describeSymbol(point: PointDefinition, symbol: string | number): string {
  if (typeof symbol === 'number') return t.model.bit(symbol);
  return plainNameOf(point) ? t.model.symbol(symbol) : symbol;
}

/** A group's heading. Repeats are numbered from 1. */
export function describeSection({ group, index }: Section): string {
  return t.model.group(plainNameOf(group) ?? group.label ?? group.name, index);
}

/** A point with its groups as the list shows them, such as "Curve 1 › Point 2 › V". */
export function describeSlot(slot: Slot): string {
  const name = slot.point.name || (slot.point.label ?? t.model.address(slot.start));
  return [...sectionsOf(slot).map(describeSection), name].join(' › ');
}
