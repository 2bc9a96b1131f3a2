import { builtInDefinition } from './catalog';
import {
  COMMON_MODEL_ID,
  type GroupDefinition,
  type ModelDefinition,
  type ModelRef,
} from './definition';

/**
 * How the length that a device states compares with a definition. With `other-layout` the points
 * are probably elsewhere too, so the model is read as raw words.
 */
export type Fit = 'exact' | 'shorter' | 'longer' | 'other-layout';

export const FIRST_VENDOR_MODEL_ID = 63000;
/** These were redefined after 2015, and devices with the old layouts are still about. */
const REDEFINED_MODEL_IDS = [801, 802, 803];
/** OutBack's MATE3s sends this model with three registers added at its end, and none moved. */
const KNOWN_EXTENSION = { id: 64111, length: 26 };
/** Many devices leave out the Common model's last register, a pad. */
const COMMON_LENGTH_WITHOUT_PAD = 65;

/** The lengths that a group can have: `fixed`, plus any multiple of `step`. */
interface Lengths {
  fixed: number;
  step: number;
}

const gcd = (a: number, b: number): number => (b === 0 ? a : gcd(b, a % b));

type CountOf = (pointName: string) => number | undefined;

function lengthsOf(group: Pick<GroupDefinition, 'points' | 'groups'>, countOf: CountOf): Lengths {
  let fixed = group.points.reduce((sum, { size, count = 1 }) => sum + size * count, 0);
  let step = 0;
  for (const child of group.groups) {
    const each = lengthsOf(child, countOf);
    const count = typeof child.count === 'string' ? countOf(child.count) : child.count || undefined;
    if (count === undefined) step = gcd(step, each.fixed);
    else fixed += count * each.fixed;
    step = gcd(step, each.step);
  }
  return { fixed, step };
}

/** A group whose count is not known by `countOf` may repeat any number of times. */
export function fitOf(
  definition: ModelDefinition,
  { id, length }: Pick<ModelRef, 'id' | 'length'>,
  countOf: CountOf = () => undefined
): Fit {
  const compare = ({ fixed, step }: Lengths): Fit => {
    if (length < fixed) return 'shorter';
    return (step === 0 ? length : fixed + ((length - fixed) % step)) === fixed ? 'exact' : 'longer';
  };
  const isBuiltIn = definition === builtInDefinition(id);
  if (isBuiltIn && id === COMMON_MODEL_ID && length === COMMON_LENGTH_WITHOUT_PAD) return 'exact';
  // Makers put points into the middle of their own models, as OutBack did in 64112.
  const isExtended = id === KNOWN_EXTENSION.id && length === KNOWN_EXTENSION.length;
  const isVendors = id >= FIRST_VENDOR_MODEL_ID && !isExtended;
  const mayDiffer = isBuiltIn && (isVendors || REDEFINED_MODEL_IDS.includes(id));
  if (mayDiffer && compare(lengthsOf(definition, () => undefined)) !== 'exact') {
    return 'other-layout';
  }
  return compare(lengthsOf(definition, countOf));
}

/** The definition, unless the device's model has another layout. */
export function fitting(
  definition: ModelDefinition | null,
  model: ModelRef
): ModelDefinition | null {
  return definition && fitOf(definition, model) !== 'other-layout' ? definition : null;
}

function readOnly<Group extends Pick<GroupDefinition, 'points' | 'groups'>>(group: Group): Group {
  return {
    ...group,
    points: group.points.map((point) => (point.access === 'R' ? point : { ...point, access: 'R' })),
    groups: group.groups.map(readOnly),
  };
}

/** A copy that is applied whatever the length. Its addresses may be wrong, so it takes no write. */
export function forcedCopyOf(definition: ModelDefinition): ModelDefinition {
  return readOnly(definition);
}
