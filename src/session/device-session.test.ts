import { familyOf } from '@/maps/families';
import { mapSource } from '@/maps/map-source';
import { NO_IDENTITY } from '@/sunspec/identity';
import { huawei, namedValue } from '@testing/maps';
import { finish, siteWith, TARGET, withFakeTimers } from '@testing/protocol';
import { DeviceSession } from './device-session';

withFakeTimers();

test('a Huawei is left 50 ms between requests, also those for named values', async () => {
  const times = [];
  const site = siteWith(huawei(), [{ answer: (_, next) => (times.push(Date.now()), next()) }]);
  const identity = { ...NO_IDENTITY, serial: 'HV2100000001' };
  const listing = { kind: 'modbus', map: 'huawei-sun2000' };
  const session = new DeviceSession(site.pool, () => ({ connection: TARGET, identity, listing }));
  const rows = [namedValue('Power', 32081), namedValue('Charge', 37760)];
  for (const map of [familyOf('huawei-sun2000'), { rows }])
    await finish(session.read(mapSource(map)));
  expect(times).toHaveLength(8);
  expect(Math.min(...times.slice(1).map((time, index) => time - times[index]))).toBe(50);
});
