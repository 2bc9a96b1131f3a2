import { finish, inverter, siteWith, TARGET, withFakeTimers } from '@testing/protocol';
import * as quirks from '@tools/stand-in/quirks';
import { followUp } from '../checks/follow-up';

withFakeTimers();

describe.each([
  ['simple-bridge', quirks.simpleBridge, 'tcp'],
  ['a transparent bridge', quirks.rtuBridge, 'rtu'],
])('behind %s', (_, bridge, framing) => {
  test.each([1100, 1500, 1900, 2000, 3000, 4000])(
    'a device that takes %i ms is found at no other base, and on no other unit',
    async (replyMs) => {
      const { inspect, pool } = siteWith(inverter(), [bridge({ replyMs })]);
      const first = await inspect({ framing });
      expect(first).toEqual({ kind: 'failed', fault: { kind: 'timeout' } });

      const { offers } = await finish(followUp(pool, { ...TARGET, framing }, first));
      if (replyMs <= 2000) expect(offers).toHaveLength(1);
      for (const { target, finding } of offers) {
        expect([target.unitId, finding.kind, finding.base]).toEqual([1, 'sunspec', 40000]);
      }
      const found = await inspect({ framing, timeoutMs: 10000 });
      expect(found).toMatchObject({ base: 40000, identity: { serial: 'A1001' }, partial: null });
    }
  );
});
