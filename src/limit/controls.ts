import { familyOf } from '@/maps/families';
import type { Family, FamilyRow } from '@/maps/family';
import { slotOf } from '@/maps/map-source';
import { makeOf } from '@/overview/makes';
import type { ControlHabits } from '@/overview/makes/make';
import { MODEL_KINDS } from '@/overview/model-kinds';
import { slotSource } from '@/points/slot-source';
import type { PointSource } from '@/points/source';
import { builtInDefinition } from '@/sunspec/catalog';
import type { ModelRef } from '@/sunspec/definition';
import { setsOf } from '@/sunspec/model-sets';
import { modelSource } from '@/sunspec/model-source';
import { ratingSources, setpointRule, type SourcedPoint } from '@/sunspec/setpoints';
import type { KnownDevice } from '@/types/device.types';

/** A limit's registers. When the timer runs out, the fallback's two replace the percentage and the switch. */
export const LIMIT_ROLES = [
  'percent',
  'switch',
  'timer',
  'fallbackPercent',
  'fallbackSwitch',
] as const;
export type LimitRole = (typeof LIMIT_ROLES)[number];

/** One set of registers through which an inverter takes a power limit. */
export interface LimitControl {
  /** A model's ID or a family's. It stays the same when a firmware update moves the model. */
  key: string;
  source: PointSource;
  model: ModelRef | null;
  /** In the order in which they are written. */
  paths: Partial<Record<LimitRole, string>>;
  /** The holding registers of the percentage and the switch. */
  addresses: readonly number[];
  switchCodes: readonly [off: number, on: number];
  /** A new percentage may wait until the switch is written, even if that is on already. */
  rewritesSwitch: boolean;
  /** Points with seconds that pass before the power has followed. */
  delays: readonly string[];
  ratings: readonly SourcedPoint[];
  /** A point whose lowest bit says that a power limit is in force. */
  witness: SourcedPoint | null;
  habits: ControlHabits;
}

interface LimitModel extends Pick<LimitControl, 'paths' | 'delays'> {
  /** Of the percentage and the switch, from the model's ID. */
  offsets: readonly number[];
  witness: [modelId: number, path: string];
}

const PERCENT = 'WMaxLimPct';
export const DER_CONTROLS_ID = 704;

const LIMIT_MODELS = new Map<number, LimitModel>([
  [
    123,
    {
      paths: { percent: PERCENT, timer: 'WMaxLimPct_RvrtTms', switch: 'WMaxLim_Ena' },
      delays: ['WMaxLimPct_WinTms', 'WMaxLimPct_RmpTms'],
      offsets: [5, 9],
      witness: [122, 'StActCtl'],
    },
  ],
  [
    DER_CONTROLS_ID,
    {
      paths: {
        fallbackPercent: 'WMaxLimPctRvrt',
        fallbackSwitch: 'WMaxLimPctEnaRvrt',
        timer: 'WMaxLimPctRvrtTms',
        percent: PERCENT,
        switch: 'WMaxLimPctEna',
      },
      delays: [],
      offsets: [15, 14],
      witness: [701, 'ThrotSrc'],
    },
  ],
]);

const officialSource = (model: ModelRef, paths: readonly string[]): PointSource =>
  modelSource(model, builtInDefinition(model.id), paths);

function modelControls(set: readonly ModelRef[], habits: ControlHabits): LimitControl[] {
  const modelOf = (modelId: number): ModelRef | null =>
    set.find(({ id }) => id === modelId) ?? null;
  return [...LIMIT_MODELS].flatMap(([id, { paths, delays, offsets, witness }]) => {
    const [statusId, path] = witness;
    const [model, status] = [modelOf(id), modelOf(statusId)];
    const rule = setpointRule(model, PERCENT);
    if (!model || !rule) return [];
    return {
      key: String(id),
      source: officialSource(model, [...Object.values(paths), ...delays]),
      model,
      paths,
      addresses: offsets.map((offset) => model.address + offset),
      switchCodes: [0, 1],
      rewritesSwitch: Boolean(rule.waitsForSwitch && !habits.sparesSwitch),
      delays,
      ratings: ratingSources(rule, model, set),
      witness: status && { source: officialSource(status, [path]), path },
      habits,
    };
  });
}

function mapControls({ id, markers, powerLimit }: Family): LimitControl[] {
  const [percent, onOff] = powerLimit?.rows ?? [];
  if (!powerLimit || !percent) return [];
  const sourceOf = (name: string, rows: readonly FamilyRow[], isWritable = false): PointSource =>
    slotSource(
      `${id} ${name}`,
      rows.map((row) => ({ ...slotOf(row, markers), isWritable }))
    );
  const [off = 0, on = 1] = onOff?.states?.map(({ codes }) => codes[0]) ?? [];
  return [
    {
      key: id,
      source: sourceOf('limit', powerLimit.rows, true),
      model: null,
      paths: { percent: percent.name, ...(onOff && { switch: onOff.name }) },
      addresses: powerLimit.rows.map(({ address }) => address),
      switchCodes: [off, on],
      rewritesSwitch: false,
      delays: [],
      ratings: powerLimit.fullPower.map((row) => ({
        source: sourceOf(row.name, [row]),
        path: row.name,
      })),
      witness: null,
      habits: {},
    },
  ];
}

const isInverterModel = ({ id }: ModelRef): boolean =>
  MODEL_KINDS.some(
    ({ ids, role, use }) => role === 'inverter' && use === 'main' && ids.includes(id)
  );

/** The ways to limit a device's first inverter, the best attested first. */
export function limitControlsOf({
  identity,
  listing,
}: Pick<KnownDevice, 'identity' | 'listing'>): LimitControl[] {
  const set = setsOf(listing.models).find((models) => models.some(isInverterModel)) ?? [];
  const family = familyOf(listing.map);
  return [
    ...modelControls(set, makeOf(identity).controls ?? {}),
    ...(family ? mapControls(family) : []),
  ];
}
