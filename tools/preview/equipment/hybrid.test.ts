import { flowOf } from '@/overview/flow';
import { openOverview } from '@testing/overviews';
import { finish, pass, TARGET, withFakeTimers } from '@testing/protocol';
import { ConnectionPool } from '@/modbus/pool';
import { Site } from '../site';

withFakeTimers();

test('the preview’s hybrid adds up as it moves', async () => {
  const pool = new ConnectionPool(new Site().network.openSocket);
  const poll = await finish(openOverview(pool, { ...TARGET, host: '192.0.2.45' }));
  const seen = new Set();
  for (let polls = 0; polls < 10; polls++) {
    await pass(2000);
    const flow = flowOf((await finish(poll())).parts);
    const watts = (place) => Number(flow[place].exact);
    expect(watts('solar') + watts('battery') + watts('grid')).toBe(watts('house'));
    seen.add(watts('solar'));
  }
  expect(seen.size).toBeGreaterThan(5);
});
