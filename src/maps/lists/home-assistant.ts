import { fail, ok, type Result } from '@/utils/result';
import { MAX_MAP_ROWS } from '../map-row';
import { entriesOfSensor, isBinarySensor, textOf } from './home-assistant-sensor';
import type { Entry, ListProblem, RegisterList, SkipReason } from './list';
import { Elsewhere, listOf, parseYaml, type Mapping } from './yaml';

const PLATFORMS = ['sensors', 'binary_sensors', 'switches', 'climates', 'covers', 'fans', 'lights'];
/** Packages lie deepest, in `homeassistant: packages: NAME: modbus:`. */
const MAX_PACKAGE_DEPTH = 3;

const isHub = (node: unknown): node is Mapping =>
  node instanceof Map && !node.has('platform') && PLATFORMS.some((key) => node.has(key));

const leftOut = (name: string, reason: SkipReason): Entry => ({ name, rowFor: () => fail(reason) });

class Collector {
  readonly entries: (Entry & { hub?: string })[] = [];
  /** Aliases can repeat a node without end. */
  private readonly seen = new Set<unknown>();
  private hubCount = 0;

  get isFull(): boolean {
    return this.entries.length > MAX_MAP_ROWS;
  }

  private isNew(node: unknown): boolean {
    return !this.seen.has(node) && Boolean(this.seen.add(node));
  }

  /** A file is a configuration, a package, or what `modbus:` or `sensors:` includes. */
  addDocument(document: unknown): void {
    for (const node of listOf(document)) {
      if (!(node instanceof Map)) continue;
      if (node.has('address'))
        this.addEntry(node, isBinarySensor(node) ? 'binary_sensors' : 'sensors');
      else if (!node.has('modbus') && isHub(node)) this.addHub(node);
      else if (node.has('name')) this.addEntry(node, 'sensors');
      else this.addPackage(node, 0);
    }
  }

  private addPackage(node: unknown, depth: number): void {
    if (!(node instanceof Map) || depth > MAX_PACKAGE_DEPTH || !this.isNew(node)) return;
    for (const [key, value] of node as Mapping) {
      // "modbus garage:" is a second `modbus:` in one file.
      if (!/^modbus( |$)/.test(textOf(key)) || (value instanceof Map && value.has('modbus'))) {
        this.addPackage(value, depth + 1);
      } else if (!Array.isArray(value) || this.isNew(value)) {
        for (const hub of listOf(value)) this.addHub(hub);
      }
    }
  }

  private addHub(hub: unknown): void {
    if (hub instanceof Elsewhere) this.addEntry(hub, 'sensors');
    if (!isHub(hub) || !this.isNew(hub)) return;
    const name = textOf(hub.get('name')) || `#${this.hubCount + 1}`;
    this.hubCount++;
    for (const [key, nodes] of hub) {
      const platform = PLATFORMS.find((each) => each === key);
      if (!platform || nodes === null) continue;
      for (const node of listOf(nodes)) {
        if (this.isFull) return;
        this.addEntry(node, platform, name);
      }
    }
  }

  private addEntry(node: unknown, platform: string, hub?: string): void {
    if (this.isFull) return;
    const name = textOf(node instanceof Map ? node.get('name') : node);
    if (!(node instanceof Map)) {
      const kind = node instanceof Elsewhere ? 'elsewhere' : 'unsupported';
      this.entries.push(leftOut(name, { kind, found: name }));
    } else if (!platform.endsWith('sensors')) {
      this.entries.push(leftOut(name, { kind: 'not-a-sensor', found: platform }));
    } else {
      const entries = entriesOfSensor(node, platform === 'binary_sensors');
      this.entries.push(...entries.map((entry) => ({ ...entry, hub })));
    }
  }
}

/** The sensors and binary sensors of Home Assistant's Modbus configuration. */
export function parseHomeAssistant(text: string): Result<RegisterList, ListProblem> {
  const documents = parseYaml(text);
  if (!documents.ok) return documents;
  const collector = new Collector();
  for (const document of documents.value) collector.addDocument(document);
  const { entries } = collector;
  if (collector.isFull) return fail({ kind: 'too-many-rows' });
  if (entries.length === 0) return fail({ kind: 'no-sensors' });

  // Unit 1 of one hub is not unit 1 of the next.
  const sensors = entries.filter(({ unitId }) => unitId !== undefined);
  if (new Set(sensors.map(({ hub }) => hub)).size > 1) {
    for (const sensor of sensors) sensor.unitId = `${sensor.unitId}@${sensor.hub ?? ''}`;
  }
  return ok({ entries });
}
