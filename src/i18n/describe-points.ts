import { sectionsOf, type Section, type Slot } from '@/points/slot';
import { t } from '.';

/** A group's heading. Repeats are numbered from 1. */
export function describeSection({ group, index }: Section): string {
  return t.model.group(group.label ?? group.name, index);
}

/** A point with its groups as the list shows them, such as "Curve 1 › Point 2 › V". */
export function describeSlot(slot: Slot): string {
  const name = slot.point.name || t.model.address(slot.start);
  return [...sectionsOf(slot).map(describeSection), name].join(' › ');
}
