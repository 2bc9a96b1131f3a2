import { phone, resetPhone } from '@testing/phone';
import { useDevices } from '@/stores/devices.store';
import { trafficWith } from '@/stores/traffic.store';
import { finish, TARGET } from '@testing/protocol';
import { inverter } from '@tools/preview/equipment/inverter';
import { StandInDevice } from '@tools/stand-in/device';
import { loadStoredData } from '../app/lifecycle.service';
import { connect } from '../device/connect.service';
import { liveStateOf } from '../device/monitors.service';
import { leaveSite } from '../site/runtime';
import { watchSite } from '../site/watch.service';
import { siteHistory } from './history.service';
import { loadSamples } from './look-back.service';

test('an hour’s watch of an inverter that keeps tripping stays within every bound', async () => {
  jest.useFakeTimers();
  await resetPhone();
  await loadStoredData();
  const { registers, advance } = inverter({}, 10000);
  advance(0, 0);
  phone.network.add(TARGET.host, 502, new StandInDevice({ 1: registers }));
  await finish(connect(TARGET, {}));
  const [{ id }] = useDevices.getState().devices;

  void watchSite();
  for (let step = 0; step < 600; step++) {
    registers.write(103, { Evt1: step % 2 });
    await jest.advanceTimersByTimeAsync(6000);
  }
  await siteHistory().store();
  const inMemory = {
    trends: [...liveStateOf(id).trends.values()].map(({ length }) => length),
    exchanges: trafficWith(TARGET.host).length,
  };
  expect(inMemory).toEqual({ trends: [300], exchanges: 300 });
  expect(JSON.stringify(siteHistory().recorders.get(id)).length).toBeLessThan(25000);

  expect(phone.database.rows('events')).toHaveLength(200);
  expect(await loadSamples(id)).toHaveLength(1801);
  expect(phone.database.size()).toBeLessThan(1e6);
  leaveSite();
});
