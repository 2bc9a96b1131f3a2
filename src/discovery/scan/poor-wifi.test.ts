import { ConnectionPool } from '@/modbus/pool';
import { finish, range, TARGET, withFakeTimers } from '@testing/protocol';
import { StandInDevice } from '@tools/stand-in/device';
import { StandInNetwork } from '@tools/stand-in/network';
import { overPoorLink, POOR_WIFI } from '@tools/stand-in/poor-link';
import * as quirks from '@tools/stand-in/quirks';
import { shuffled } from '@tools/stand-in/random';
import { commonModel, SunSpecImage } from '@tools/stand-in/sunspec-image';
import { inspect } from '../identify/inspect';
import { targetsOf } from './range';
import { scan } from './scan';

withFakeTimers();

const at = (last: number) => `10.0.0.${last}`;
const SETTINGS = { ...TARGET, start: at(1), end: at(254), concurrency: 32 };
const MODEL_IDS = [103, 120, 121, 122, 123, 124, 126, 160, 203, 802];
const image = new SunSpecImage([commonModel(), ...MODEL_IDS.map((id) => ({ id }))]);

function siteAcrossPoorWifi(hosts: string[], seed: number, oddities = []) {
  const network = new StandInNetwork();
  network.addHost(at(1));
  for (const host of hosts) network.add(host, 502, new StandInDevice({ 1: image }, oddities));
  return { network, pool: new ConnectionPool(overPoorLink(network.openSocket, POOR_WIFI, seed)) };
}

/** When each device was first listed with its maker. */
async function scanTimes(hosts: string[], seed: number): Promise<number[]> {
  const { network, pool } = siteAcrossPoorWifi(hosts, seed);
  const startedAt = Date.now();
  const times = [];
  const end = await finish(
    scan(pool, targetsOf(SETTINGS), {
      concurrency: SETTINGS.concurrency,
      onResult: ({ inspection }) => inspection.identity && times.push(Date.now() - startedAt),
      onRefused: () => {},
      onProgress: () => {},
    })
  );
  expect([end, network.sockets]).toEqual(['done', { open: 0, mostAtOnce: 32 }]);
  return times;
}

test.each(range(5, 1))(
  'a scan identifies 40 of 40 devices, half within 4 s (seed %i)',
  async (seed) => {
    const times = await scanTimes(shuffled(range(253, 2), seed).slice(-40).map(at), seed);
    expect(times).toHaveLength(40);
    expect(times[19]).toBeLessThanOrEqual(4000);
  }
);

test('Connect gives the whole list 100 times of 100', async () => {
  const { pool } = siteAcrossPoorWifi([TARGET.host], 1);
  for (let time = 0; time < 100; time++) {
    const { models, partial, identity } = await finish(inspect(pool, TARGET));
    expect([models?.map(({ id }) => id), partial, identity?.serial]).toEqual([
      [1, ...MODEL_IDS],
      null,
      'A1001',
    ]);
    await finish(pool.releaseAll());
  }
});

test('a reply that takes 1500 ms is still a timeout at 1000 ms', async () => {
  const { pool } = siteAcrossPoorWifi([TARGET.host], 1, [quirks.slow(1500)]);
  expect(await finish(inspect(pool, TARGET))).toEqual({
    kind: 'failed',
    fault: { kind: 'timeout' },
  });
});
