import { jsonLines, scriptCommand } from '@tools/sockets/process';
import { withSite } from '@tools/sockets/site';
import { describeInNamespace } from './in-namespace';

const host = '127.0.8.10';

const writeInOutage = (...args: string[]) =>
  withSite({ devices: [{ host, port: 502 }] }, async ({ run }) =>
    jsonLines(await run(scriptCommand('system/write-in-outage.ts', [host, ...args])))
  );

describeInNamespace('a write of 0 that timed out in an outage, and then one of 80', () => {
  it('leave the device at 80', async () => {
    expect(await writeInOutage()).toEqual([{ fault: { kind: 'timeout' }, held: 80 }]);
  });

  it('would leave it at 0 after an orderly close', async () => {
    expect(await writeInOutage('orderly')).toEqual([{ fault: { kind: 'timeout' }, held: 0 }]);
  });
});
