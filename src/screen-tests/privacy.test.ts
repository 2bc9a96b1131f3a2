import { enter, goBack, launch, pass, phone, relaunch, tap, waitToSee } from '@testing/app';
import { t } from '@/i18n';
import {
  confirmWrite,
  connect,
  controllable,
  goHome,
  importFile,
  install,
  openCustomModels,
  openModel,
  proposeWrite,
  startScan,
  unlockPlus,
} from '@testing/journeys';

test('the app contacts nothing but the hosts that the user asked for', async () => {
  const channels = { fetch: jest.fn(), XMLHttpRequest: jest.fn(), WebSocket: jest.fn() };
  for (const [name, value] of Object.entries(channels)) {
    Object.defineProperty(globalThis, name, { value, configurable: true });
  }
  install(controllable());
  await launch();
  await pass(2 * 60000);
  await unlockPlus();
  expect(phone.network.attempts).toEqual([]);

  await connect();
  await openModel(123);
  await proposeWrite('WMaxLimPct', 50);
  await confirmWrite();
  await goHome();
  await connect('172.16.0.9');
  await pass(30000);
  await goHome();
  await startScan('10.0.0.4', '10.0.0.6');
  await waitToSee(t.scan.states.done);
  await openCustomModels();
  await importFile({ id: 64900, group: { points: [{ name: 'W', type: 'int16' }] } });
  await goBack();
  await tap(t.feedback.title);
  await enter(t.feedback.message, 'Thanks');
  await tap(t.feedback.send);

  const hosts = new Set(phone.network.attempts.map(({ host }) => host));
  expect(hosts).toEqual(new Set(['10.0.0.4', '10.0.0.5', '10.0.0.6', '172.16.0.9']));
  for (const channel of Object.values(channels)) expect(channel).not.toHaveBeenCalled();

  phone.network.attempts.length = 0;
  await relaunch();
  await pass(2 * 60000);
  expect(phone.network.attempts).toEqual([]);
});
