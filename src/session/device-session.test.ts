import { inspect } from '@/discovery/identify/inspect';
import { familyOf } from '@/maps/families';
import { mapSource } from '@/maps/map-source';
import { huawei, namedValue } from '@testing/maps';
import { finish, inverter, siteWith, TARGET, withFakeTimers } from '@testing/protocol';
import * as quirks from '@tools/stand-in/quirks';
import { DeviceSession } from './device-session';
import { OtherDevice } from './errors';
import { factsFrom } from './facts';

withFakeTimers();

test('a Huawei is left 50 ms between requests, also those for named values', async () => {
  const times = [];
  const site = siteWith(huawei(), [{ answer: (_, next) => (times.push(Date.now()), next()) }]);
  const facts = factsFrom(await finish(inspect(site.pool, TARGET, { depth: 'full' })));
  const session = new DeviceSession(site.pool, () => ({ connection: TARGET, ...facts }));
  times.length = 0;
  const rows = [namedValue('Power', 32081), namedValue('Charge', 37760)];
  for (const map of [familyOf('huawei-sun2000'), { rows }])
    await finish(session.read(mapSource(map)));
  expect(times).toHaveLength(9);
  expect(Math.min(...times.slice(1).map((time, index) => time - times[index]))).toBe(50);
});

test('a swap between two requests of the identity check is caught, with one placeholder serial', async () => {
  const site = siteWith(inverter({ SN: '0000' }), [quirks.shortReads(40)]);
  const device = { connection: TARGET, ...factsFrom(await site.inspect()) };
  const session = new DeviceSession(site.pool, () => device, site.limit);
  const swapAt = site.device.requests.length + 2;
  const swaps = () => {
    if (site.device.requests.length !== swapAt) return false;
    site.device.units[1] = inverter({ Mn: 'Other', SN: '0000' });
    return true;
  };
  site.setQuirks(quirks.hangUpWhen(swaps), quirks.shortReads(40));
  const reading = session.run({}, (link) => link.read(40084, 1));
  expect(await finish(reading.catch((error) => error))).toBeInstanceOf(OtherDevice);
});
