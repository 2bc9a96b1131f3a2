import { inspectCommand, jsonLines } from '@tools/sockets/process';
import { withSite } from '@tools/sockets/site';
import { SUBNET, subnetPlan } from '@tools/sockets/subnet-plan';
import { describeInNamespace } from './in-namespace';

const plan = subnetPlan(1);
const deviceHosts = plan.devices.map(({ host }) => host);

describeInNamespace('inspect scan on a /24 of mostly silent hosts', () => {
  it.concurrent.each([
    ['no packet lost', []],
    ['each device’s first packet lost', deviceHosts],
  ])('finds five of five with %s', (_, losesFirstPacket) =>
    withSite({ ...plan, losesFirstPacket }, async (site) => {
      const lines = jsonLines(
        await site.run(inspectCommand('scan', SUBNET.start, SUBNET.end, '--json'))
      );
      const closing = lines.pop();
      const serials = Object.fromEntries(lines.map(({ host, serial }) => [host, serial]));

      expect(await site.countLostPackets()).toBe(losesFirstPacket.length);
      expect(deviceHosts).toHaveLength(5);
      expect(serials).toEqual(Object.fromEntries(deviceHosts.map((host) => [host, host])));
      expect(closing).toMatchObject({ state: 'done', probed: 254, total: 254 });
      expect(new Set(closing.refused)).toEqual(new Set(plan.refusingHosts));
    })
  );
});
