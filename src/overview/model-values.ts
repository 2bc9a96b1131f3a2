import type { PointReading } from '@/points/decode';
import {
  isUnread,
  type Figure,
  type Figures,
  type Role,
  type RoleReading,
  type State,
} from '@/points/roles';
import { symbolsOf } from '@/points/values';
import type { ModelRef } from '@/sunspec/definition';
import type { DcInput } from './feed';
import { ALARM_POINTS, INPUT_ALARM_POINTS, type RolePoints } from './model-kinds';

const STATES: Record<string, State> = {
  MPPT: 'producing',
  RUNNING: 'producing',
  THROTTLED: 'limited',
  STARTING: 'starting',
  SHUTTING_DOWN: 'stopping',
  STANDBY: 'standby',
  SLEEPING: 'asleep',
  OFF: 'off',
  FAULT: 'fault',
  CHARGING: 'charging',
  DISCHARGING: 'discharging',
  FULL: 'full',
  EMPTY: 'empty',
  HOLDING: 'holding',
};

/** One model's readings, by path. */
export class ModelValues {
  private readonly byPath: Map<string, PointReading>;

  constructor(
    readonly model: ModelRef,
    readings: readonly PointReading[]
  ) {
    this.byPath = new Map(readings.map((reading) => [reading.slot.path, reading]));
  }

  text(path: string): string | undefined {
    const value = this.byPath.get(path)?.value;
    return value?.kind === 'present' ? value.exact : undefined;
  }

  figure(path: string): Figure | undefined {
    const { value, slot } = this.byPath.get(path) ?? {};
    if (value?.kind !== 'present' || !Number.isFinite(Number(value.exact))) return undefined;
    const origin = { modelId: this.model.id, address: this.model.address, path };
    const isFloat = slot?.point.type === 'float32';
    return { exact: value.exact, shown: isFloat ? undefined : value.shown, origin };
  }

  figures(roles: RolePoints): Figures {
    return Object.fromEntries(
      Object.entries(roles).flatMap(([role, paths = []]) => {
        const figure = paths.map((path) => this.figure(path)).find(Boolean);
        // An AC voltage has no sign, so one below zero has overflowed.
        const isImpossible = /^l\d.*volts$/.test(role) && Number(figure?.exact) < 0;
        return figure && !isImpossible ? [[role, figure]] : [];
      })
    );
  }

  unread(roles: RolePoints): RoleReading['unread'] {
    const names = [...this.byPath.values()].filter(isUnread).map(({ slot }) => slot.point.name);
    return Object.entries({ ...roles, alarm: [...ALARM_POINTS, ...INPUT_ALARM_POINTS] })
      .filter(([, points]) => points.some((name) => names.includes(name)))
      .map(([role]) => role as Role | 'alarm');
  }

  symbols(path: string): string[] {
    const [reading, exact] = [this.byPath.get(path), this.text(path)];
    if (!reading || exact === undefined) return [];
    const symbols = symbolsOf(reading.slot.point, exact) ?? [];
    return symbols.map((symbol) => (typeof symbol === 'number' ? `BIT_${symbol}` : symbol));
  }

  state(): State | null {
    if (this.symbols('State').includes('FAULT')) return 'fault';
    const [symbol] = ['InvSt', 'St', 'ChaSt'].flatMap((path) => this.symbols(path));
    return STATES[symbol ?? ''] ?? null;
  }

  input(prefix: string): DcInput {
    const [port = 'PV'] = this.symbols(`${prefix}PrtTyp`);
    const [power, name] = ['DCW', 'IDStr'].map((point) => this.byPath.get(prefix + point));
    return {
      ...(port !== 'PV' && { use: port === 'ESS' ? 'battery' : 'other' }),
      isUnread: power && isUnread(power),
      isNameUnread: name && isUnread(name),
      name: this.text(`${prefix}IDStr`),
      volts: this.figure(`${prefix}DCV`),
      amps: this.figure(`${prefix}DCA`),
      watts: this.figure(`${prefix}DCW`),
      alarms: INPUT_ALARM_POINTS.flatMap((name) => this.symbols(prefix + name)),
    };
  }

  inputs(): DcInput[] {
    const groups = [...this.byPath.values()].flatMap(({ slot }) => slot.section?.path ?? []);
    return [...new Set(groups)].map((path) => this.input(`${path}.`));
  }
}
