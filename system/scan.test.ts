import { inspectCommand, jsonLines, scriptCommand } from '@tools/sockets/process';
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

describeInNamespace('inspect scan while every packet is dropped', () => {
  const scanInBlackout = (forMs: number) =>
    withSite(plan, async (site) => {
      const args = [String(forMs), 'scan', SUBNET.start, SUBNET.end, '--json'];
      const lines = jsonLines(await site.run(scriptCommand('system/scan-in-blackout.ts', args)));
      return {
        closing: lines.pop(),
        serials: new Set(lines.flatMap(({ serial }) => serial ?? [])),
      };
    });

  it.concurrent('finds five of five after 6 s of that', async () => {
    const { closing, serials } = await scanInBlackout(6000);
    expect([closing.state, serials]).toEqual(['done', new Set(deviceHosts)]);
  });

  it.concurrent('is not done if that lasts', async () => {
    const { closing } = await scanInBlackout(600000);
    expect(closing).toMatchObject({ state: 'cancelled', cause: 'no-route' });
    expect(closing.probed).toBeLessThan(254);
  });
});
