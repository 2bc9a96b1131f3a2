import { ConnectionPool } from '@/modbus/pool';
import { rateExchanges, summarise } from '@/modbus/traffic';
import { goodwe, huawei } from '@testing/maps';
import {
  faultFrom,
  finish,
  inverter,
  plainRegisters,
  siteWith,
  TARGET,
  withFakeTimers,
} from '@testing/protocol';
import { loadImageFiles, registersOf } from '@tools/stand-in/image-files';
import * as quirks from '@tools/stand-in/quirks';
import { compare } from './compare';
import { identityBy, isUndecided } from './fingerprint';
import { identify } from './identify';
import { backgroundLink } from './link';

withFakeTimers();

const heater = quirks.identifies({ vendor: 'Acme', product: 'Heater 3', revision: 'r12' });

function unitWith(registers, oddities = []) {
  const site = siteWith(registers, oddities);
  const start = (options) => identify(backgroundLink(site.pool, TARGET), options);
  const ask = async (options) => {
    site.device.requests.length = 0;
    return { found: await finish(start(options)), requests: site.device.requests.length };
  };
  return { ...site, start, ask };
}

test.each([
  ['SunSpec', inverter(), [], 'S5', 1],
  ['a map', huawei(), [], 'SUN2000-10KTL-M1', 1],
  ['function 43, and the three bases', plainRegisters(), [heater], 'Heater 3', 4],
])('a device is confirmed by %s', async (_, registers, oddities, modelName, requests) => {
  const { ask } = unitWith(registers, oddities);
  const { found: known } = await ask({ depth: 'full' });
  expect(identityBy(known)).toMatchObject({ modelName });
  expect((await ask({ depth: 'full', known })).requests).toBe(0);
  const again = await ask({
    depth: 'confirm',
    known,
    common: { id: 1, address: 40002, length: 66 },
  });
  expect([compare(known, again.found), again.requests]).toEqual(['same', requests]);
});

test('a glance takes one request, and leaves the other bases to be asked', async () => {
  const { ask } = unitWith(inverter({}, { base: 0 }));
  const { found: known, requests } = await ask({ depth: 'glance' });
  expect([isUndecided(known), requests]).toEqual([true, 1]);
  expect((await ask({ depth: 'full', known })).found.sunspec).toMatchObject({ found: { base: 0 } });
});

test('a device that ignores every base is still found by its map', async () => {
  const { ask, start } = unitWith(goodwe(), [quirks.silentAddress()]);
  expect(await faultFrom(start({ depth: 'quick' }))).toEqual({ kind: 'timeout' });
  const { found } = await ask({ depth: 'full' });
  expect(found).toMatchObject({ sunspec: 'silent', map: { found: { map: 'goodwe-et' } } });
});

test('a gateway’s own answer to function 43 makes no device of an absent unit', async () => {
  const refuses = quirks.refuseWhen(({ request }) => request.functionCode !== 43, 0x0b);
  const { start } = unitWith(plainRegisters(), [refuses, heater]);
  expect(await faultFrom(start({ depth: 'full' }))).toEqual({ kind: 'exception', code: 0x0b });
});

test('silence that leaves a device undecided counts as a failure in its traffic', async () => {
  const ignores = quirks.refuseWhen(({ request }) => request.address === 40000, 'silence');
  const exchanges = [];
  const { network } = siteWith(inverter(), [ignores]);
  const pool = new ConnectionPool(network.openSocket, (each) => exchanges.push(each));
  const found = await finish(identify(backgroundLink(pool, TARGET), { depth: 'quick' }));
  expect([isUndecided(found), summarise(rateExchanges(exchanges)).failed]).toEqual([true, 1]);
});

const images = loadImageFiles();
(images.length > 0 ? test : test.skip)(
  'the reference images are listed in 214 requests',
  async () => {
    let requests = 0;
    for (const site of images.map((image) => siteWith(registersOf(image)))) {
      await site.inspect();
      requests += site.device.requests.length;
    }
    expect(requests).toBeLessThanOrEqual(214);
  }
);
