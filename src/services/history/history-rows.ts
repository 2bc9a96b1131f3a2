// The rows of the tables that hold what was seen over time.
import * as z from 'zod';
import { t } from '@/i18n';
import { isState, READ_FAILURES } from '@/overview/health';
import type { Condition, DeviceEvent } from '@/overview/history/events';
import type { Curve, RecordedSample } from '@/overview/history/recording';
import type { Role, State } from '@/points/roles';
import { instant, jsonCell, optionalText, textThat } from '../app/cells';

const role = textThat<Role>(
  (text) =>
    Object.hasOwn(t.events.roles, text) || /^(l|dc)\d+-(volts|line-volts|amps|watts)$/.test(text)
);
const decimal = z.string().regex(/^-?\d+(\.\d+)?$/);

const condition: z.ZodType<Condition> = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('alarm'), name: z.string() }),
  z.object({ kind: z.literal('state'), name: textThat<State>(isState) }),
  z.object({
    kind: z.literal('failure'),
    name: z.enum(READ_FAILURES),
  }),
]);

const event: z.ZodType<DeviceEvent> = z.object({
  condition,
  startedAt: instant,
  endedAt: instant,
  isStartSeen: z.boolean(),
  isEndSeen: z.boolean(),
  before: z.record(role, z.string()),
});

export const eventRow = z
  .object({
    id: z.string(),
    deviceId: z.string(),
    kind: z.string(),
    startedAt: instant,
    event: jsonCell(event),
  })
  .transform((row) => ({ id: row.id, deviceId: row.deviceId, ...row.event }));

export const spellRow = z.object({ deviceId: z.string(), from: instant, to: instant });

/** A minute's main figure has a cell of its own, so that a chart need not read all the figures. */
export const curveRow: z.ZodType<Curve & { deviceId: string }> = z.object({
  deviceId: z.string(),
  watchedFrom: instant,
  role,
  points: jsonCell(z.array(z.tuple([instant, z.number().nullable()]))),
});

const packedSamples = z.object({
  roles: z.array(role),
  rows: z.array(z.tuple([instant, z.array(condition), z.array(optionalText)])),
});

/** Names each role once, which takes a third of the room. */
export function pack(samples: readonly RecordedSample[]): z.infer<typeof packedSamples> {
  const roles = [...new Set(samples.flatMap(({ figures }) => Object.keys(figures) as Role[]))];
  return {
    roles,
    rows: samples.map(({ at, conditions, figures }) => [
      at,
      conditions,
      roles.map((each) => figures[each] ?? null),
    ]),
  };
}

export const samplesRow = z
  .object({ watchedFrom: instant, samples: jsonCell(packedSamples) })
  .transform(({ watchedFrom, samples: { roles, rows } }) =>
    rows.map(([at, conditions, values]) => ({
      watchedFrom,
      at,
      conditions,
      figures: Object.fromEntries(roles.map((each, index) => [each, values[index] ?? undefined])),
    }))
  );

export const visitRow = z.object({
  deviceId: z.string(),
  day: z.iso.date(),
  energy: decimal.nullable(),
  energyAt: instant.nullable(),
  firmware: optionalText,
  hasBattery: z.int().transform(Boolean),
});
