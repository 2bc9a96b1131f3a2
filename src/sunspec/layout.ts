import { ADDRESS_SPACE } from '@/modbus/requests';
import {
  HEADER_WORDS,
  type GroupDefinition,
  type ModelDefinition,
  type ModelPoint,
  type ModelRef,
} from './definition';
import { RAW_WORD, slotAt, type Section, type Slot, type Span } from '@/points/slot';
import { POINT_TYPES } from '@/points/point-types';

export interface Layout {
  /** Every register of the body, in order. Those that no point describes are `RAW_WORD`s. */
  slots: Slot[];
  /** The points whose values say how often groups repeat. */
  counters: Slot[];
}

/** The model with its header, cut where the address space ends. */
export function spanOf({ address, length }: ModelRef): Span {
  return { start: address, end: Math.min(address + HEADER_WORDS + length, ADDRESS_SPACE) };
}

type Group = Pick<GroupDefinition, 'points' | 'groups'>;
type Scope = Map<string, Slot>;

function counterNames({ groups }: Group): string[] {
  return groups.flatMap((group) => [
    ...(typeof group.count === 'string' ? [group.count] : []),
    ...counterNames(group),
  ]);
}

function* expand(points: readonly ModelPoint[]): Generator<ModelPoint> {
  for (const point of points) {
    const { count = 1, name } = point;
    if (count === 1) yield point;
    else for (let index = 0; index < count; index++) yield { ...point, name: `${name}[${index}]` };
  }
}

class Placer {
  readonly slots: Slot[] = [];
  readonly topLevel: Scope = new Map();
  /** Set once the next point's address is beyond the model or cannot be known. */
  private stopped = false;

  constructor(
    public next: number,
    private readonly end: number,
    private readonly countAt: (address: number) => number | undefined
  ) {}

  place(group: Group, section: Section | null, outer: Scope[]): void {
    const scope: Scope = section ? new Map() : this.topLevel;
    const scopes = [scope, ...outer];
    const prefix = section ? `${section.path}.` : '';
    for (const point of expand(group.points)) {
      this.stopped ||= this.next + point.size > this.end;
      if (this.stopped) break;
      const start = this.next;
      this.next += point.size;
      const slot: Slot = {
        ...slotAt('holding', start, point),
        path: prefix + point.name,
        section,
        markers: 'sunspec',
        isWritable: point.access === 'RW',
      };
      this.slots.push(slot);
      if (point.type !== 'pad') scope.set(point.name, slot);
    }
    // The nearest group that defines the name decides, even where the length cut that point off.
    const ownNames = new Set(this.stopped ? group.points.map(({ name }) => name) : []);
    for (const slot of scope.values()) {
      const { sf } = slot.point;
      if (typeof sf !== 'string') continue;
      const isCutOff = ownNames.has(sf) && !scope.has(sf);
      if (!isCutOff) slot.sfAddress = scopes.find((each) => each.has(sf))?.get(sf)?.start ?? null;
    }
    for (const child of group.groups) this.repeat(child, section, scopes);
  }

  private repeat(group: GroupDefinition, parent: Section | null, scopes: Scope[]): void {
    const count = this.countOf(group);
    const name = (parent ? `${parent.path}.` : '') + group.name;
    for (let index = 0; index < count && !this.stopped; index++) {
      const [startedAt, slotCount] = [this.next, this.slots.length];
      const isSingle = group.count === 1;
      const path = isSingle ? name : `${name}[${index}]`;
      this.place(group, { path, group, index: isSingle ? null : index, parent }, scopes);
      // Only whole instances fill a model; what is left over stays raw.
      if (this.stopped && group.count === 0)
        [this.next, this.slots.length] = [startedAt, slotCount];
      if (this.next === startedAt) return;
    }
  }

  private countOf({ count }: GroupDefinition): number {
    if (typeof count === 'number') return count === 0 ? Infinity : count;
    const counter = this.topLevel.get(count);
    const word = counter && this.countAt(counter.start);
    if (counter && word !== undefined && !POINT_TYPES[counter.point.type].isMarker([word]))
      return word;
    this.stopped = true;
    return 0;
  }
}

/** Places a definition's points inside the length that the device states. */
export function layOut(
  definition: ModelDefinition | null,
  model: ModelRef,
  countAt: (address: number) => number | undefined
): Layout {
  const { end } = spanOf(model);
  const placer = new Placer(model.address + HEADER_WORDS, end, countAt);
  if (definition) placer.place(definition, null, []);
  const { slots, topLevel } = placer;
  for (let start = placer.next; start < end; start++) {
    slots.push({ ...slotAt('holding', start, RAW_WORD), path: `@${start}` });
  }
  const names = new Set(definition ? counterNames(definition) : []);
  return { slots, counters: [...names].flatMap((name) => topLevel.get(name) ?? []) };
}
