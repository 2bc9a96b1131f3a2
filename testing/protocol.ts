import { inspect } from '@/discovery/identify/inspect';
import { unitLink } from '@/discovery/identify/link';
import { ModbusClient } from '@/modbus/client';
import { faultOf, type Fault } from '@/modbus/errors';
import { ConnectionPool } from '@/modbus/pool';
import type { Target } from '@/modbus/target';
import { builtInDefinition } from '@/sunspec/catalog';
import type { PointReading } from '@/points/decode';
import type { ModelRef } from '@/sunspec/definition';
import { ModelReader } from '@/sunspec/model-reader';
import { ReadLimit } from '@/points/read-limit';
import { StandInDevice, type Quirk } from '@tools/stand-in/device';
import { StandInNetwork } from '@tools/stand-in/network';
import { RegisterMap } from '@tools/stand-in/registers';
import { commonModel, SunSpecImage } from '@tools/stand-in/sunspec-image';
import { isExceptionFrame } from '@tools/stand-in/wire';

export const HOST = '10.0.0.5';
export const TARGET: Target = {
  host: HOST,
  port: 502,
  unitId: 1,
  timeoutMs: 1000,
  pauseMs: 0,
  framing: 'tcp',
};
/** Property tests give the same cases on every run. */
export const SEEDED = { seed: 502, numRuns: 200 };

const realSetImmediate = setImmediate;
const flushPromises = () => new Promise((resolve) => realSetImmediate(resolve));

export function withFakeTimers(): void {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
  afterEach(() => jest.useRealTimers());
}

/** Moves the fake clock on, timer by timer, until `work` settles and no further. */
export async function finish<T>(work: Promise<T>): Promise<T> {
  let isSettled = false;
  const mark = () => (isSettled = true);
  work.then(mark, mark);
  for (await flushPromises(); !isSettled; await flushPromises()) {
    if (jest.getTimerCount() === 0) throw new Error('The work waits for nothing and would hang.');
    jest.advanceTimersToNextTimer();
  }
  return work;
}

/** The result of `work`, and how far the fake clock moved. */
export async function clocked<T>(work: Promise<T>): Promise<[result: T, elapsedMs: number]> {
  const startedAt = Date.now();
  return [await finish(work), Date.now() - startedAt];
}

export const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);

export function faultFrom(work: Promise<unknown>): Promise<Fault | 'no fault'> {
  return finish(work.then(() => 'no fault' as const, faultOf));
}

export const hex = (text: string) => Buffer.from(text.replace(/[\s|]/g, ''), 'hex');

export const range = (count: number, first = 0) =>
  Array.from({ length: count }, (_, index) => first + index);

/** Each of the first 200 holding registers holds its address plus 1000. */
export const plainRegisters = () =>
  new RegisterMap().set('holding', 0, range(200, 1000)).set('coil', 0, [0, 0]);

export const inverter = (common = {}, options = {}) =>
  new SunSpecImage([commonModel(common), { id: 103, values: { W: 1234, W_SF: -1 } }], options);

/** Exact values by path; null is "not implemented", and other states are named in brackets. */
export function valuesOf(readings: PointReading[]): Record<string, string | null> {
  return Object.fromEntries(
    readings.map(({ slot, value }) => {
      if (value.kind === 'present') return [slot.path, value.exact];
      return [slot.path, value.kind === 'not-implemented' ? null : `(${value.kind})`];
    })
  );
}

export const placesOf = (models: ModelRef[]) =>
  models.map(({ id, address, length }) => ({ id, address, length }));

/** One stand-in device on a network of its own, and the app's ways of talking to it. */
export function siteWith(
  registers: RegisterMap | Record<number, RegisterMap>,
  quirks: Quirk[] = [],
  port = 502
) {
  const network = new StandInNetwork();
  const pool = new ConnectionPool(network.openSocket);
  const limit = new ReadLimit();
  const units = registers instanceof RegisterMap ? { 1: registers } : registers;
  const tally = { refusals: 0 };
  const countRefusals: Quirk = {
    answer: (_, next) => {
      const reply = next();
      if (!reply || isExceptionFrame(reply)) tally.refusals++;
      return reply;
    },
  };
  const device = network.add(HOST, port, new StandInDevice(units, [countRefusals, ...quirks]));

  /** A function that reads the model once for each call, as a screen that polls it does. */
  const poller = (model: ModelRef, definition = builtInDefinition(model.id)) => {
    const reader = new ModelReader(model, definition, limit);
    return () => finish(pool.run(TARGET, {}, (client) => reader.read(unitLink(client, 1).read)));
  };
  return {
    network,
    pool,
    limit,
    device,
    tally,
    poller,
    setQuirks: (...next: Quirk[]) => void (device.quirks = [countRefusals, ...next]),
    inspect: (changes: Partial<Target> = {}) =>
      finish(inspect(pool, { ...TARGET, ...changes }, { limit })),
    values: async (model: ModelRef) => valuesOf(await poller(model)()),
    client: async () => {
      const client = new ModbusClient(network.openSocket);
      await finish(client.connect(HOST, port, TARGET.timeoutMs));
      return client;
    },
  };
}
