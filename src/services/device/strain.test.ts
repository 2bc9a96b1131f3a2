import { phone, resetPhone } from '@testing/phone';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { ModbusError } from '@/modbus/errors';
import { useDevices } from '@/stores/devices.store';
import { useEnvironment } from '@/stores/environment.store';
import { builtInDefinition } from '@/sunspec/catalog';
import type { PointReading } from '@/points/decode';
import { ModelMoved } from '@/sunspec/header';
import { ReadUnsettled } from '@/points/fetcher';
import { misbehaving } from '@testing/misbehaviour';
import { seededRandom } from '@tools/stand-in/random';
import {
  finish,
  HOST,
  inverter,
  SEEDED,
  TARGET,
  valuesOf,
  withFakeTimers,
} from '@testing/protocol';
import { StandInDevice } from '@tools/stand-in/device';
import { beforeEachRequest } from '@tools/stand-in/quirks';
import { connect } from './connect.service';
import { loadStoredData } from '../app/lifecycle.service';
import { pool } from '../app/network.service';
import { Poll } from './poll';
import { readPoints } from './session.service';
import { modelSource } from '@/sunspec/model-source';
import { NotReady } from '@/session/errors';

// V8's own code comes and goes by 2 MB, which over fewer polls would pass for a leak.
const POLLS = 30000;
const WARM_UP = 2000;

setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc');

function heapUsed(): number {
  collectGarbage();
  return process.memoryUsage().heapUsed;
}

/** Counts the subscriptions to a store that have not been ended. */
function countListeners(store, tally: { listeners: number }): void {
  const { subscribe } = store;
  store.subscribe = (listener) => {
    const unsubscribe = subscribe(listener);
    tally.listeners++;
    return () => (tally.listeners--, unsubscribe());
  };
}

withFakeTimers();

test('30,000 polls of a misbehaving device give no wrong value, and nothing grows', async () => {
  await resetPhone();
  await loadStoredData();
  const random = seededRandom(SEEDED.seed);
  // The client's first transaction ID is random too. A spy would keep a record of each call.
  Math.random = random;
  const image = inverter();
  const device = phone.network.add(HOST, 502, new StandInDevice({ 1: image }));
  phone.network.keepsAttempts = device.keepsRequests = false;
  const { device: saved } = await finish(connect(TARGET, {}));

  // The power differs from poll to poll, and its scale factor from request to request.
  let watts = 1;
  let digits = 0;
  const rescale = () => {
    digits = (digits + 1) % 3;
    image.write(103, { W: watts * 10 ** digits, W_SF: -digits });
  };
  device.quirks = [beforeEachRequest(rescale), misbehaving(random)];

  const tally = { listeners: 0, polls: 0, right: 0, timers: 0, mostListeners: 0 };
  [useDevices, useEnvironment].forEach((store) => countListeners(store, tally));
  const wrong = [];
  const poll = new Poll<PointReading[]>(saved.id, 500);
  poll.store.subscribe((now, before) => {
    if (now.isReading || !before.isReading) return;
    tally.polls++;
    if (now.lastError) {
      const known = [ModbusError, ModelMoved, ReadUnsettled, NotReady];
      if (!known.some((type) => now.lastError instanceof type)) wrong.push(String(now.lastError));
    } else {
      const { W } = valuesOf(now.lastValue.filter(({ slot }) => slot.path === 'W'));
      if (W === String(watts)) tally.right++;
      else if (W !== '(unreadable)' && W !== '(unsteady)') wrong.push([tally.polls, watts, W]);
    }
    watts = (watts % 300) + 1;
  });

  async function pollUntil(polls: number) {
    while (tally.polls < polls) {
      if (poll.store.getState().state !== 'running') poll.setPolling(true);
      await finish(new Promise((resolve) => setTimeout(resolve, 500)));
      tally.timers = Math.max(tally.timers, jest.getTimerCount());
      tally.mostListeners = Math.max(tally.mostListeners, tally.listeners);
    }
  }

  const source = modelSource(saved.listing.models[1], builtInDefinition(103));
  poll.setReader((signal) => readPoints(saved.id, source, signal));
  const deactivate = poll.activate();
  await pollUntil(WARM_UP);
  const heapWhenWarm = heapUsed();
  await pollUntil(POLLS);
  const bytesPerPoll = (heapUsed() - heapWhenWarm) / (POLLS - WARM_UP);

  expect(wrong).toEqual([]);
  expect(tally.right / POLLS).toBeGreaterThan(0.6);
  expect(bytesPerPoll).toBeLessThan(200);
  expect(phone.network.sockets.mostAtOnce).toBe(1);
  expect(tally.timers).toBeLessThanOrEqual(4);
  expect(tally.mostListeners).toBeLessThanOrEqual(2);

  deactivate();
  await finish(pool.releaseAll());
  expect([phone.network.sockets.open, jest.getTimerCount(), tally.listeners]).toEqual([0, 0, 0]);
}, 400000);
