import {
  choose,
  control,
  enter,
  goBack,
  holding,
  launch,
  OFFLINE,
  openTab,
  pass,
  pathname,
  phone,
  relaunch,
  screen,
  setNetwork,
  shown,
  SITE_WIFI,
  tap,
  toggle,
  waitToSee,
} from '@testing/app';
import { useColorScheme } from 'react-native';
import { t } from '@/i18n';
import { billing } from '@/platform/billing';
import { PALETTES } from '@/theme';
import {
  connect,
  controllable,
  goHome,
  install,
  inverter,
  launchConnected,
  openModel,
  openSaved,
  plainRegisters,
  rename,
  saveDefaults,
  startScan,
  typedIn,
} from '@testing/journeys';
import * as quirks from '@tools/stand-in/quirks';

describe('Settings', () => {
  const { fields } = t.settings;

  test('start at the usual values, and refuse any beyond the limits', async () => {
    await launch();
    await openTab('settings');
    for (const [quantity, usual, ...beyond] of [
      ['port', '502', 0, 65536],
      ['unitId', '1', -1, 256],
      ['timeoutMs', '1000', 99, 10001],
      ['concurrency', '32', 0, 65],
      ['pollIntervalMs', '2000', 499, 60001],
    ]) {
      expect(typedIn(fields[quantity])).toEqual([usual]);
      for (const value of beyond) {
        await enter(fields[quantity], value);
        expect(shown()).toContain(t.problems.input({ kind: 'out-of-range', quantity }));
        expect(control(t.common.save)).toBeDisabled();
      }
      await enter(fields[quantity], usual);
    }
  });

  test('are stored, and used by Connect, saved devices, polling and Scan', async () => {
    const device = install({ 3: inverter() }, [quirks.slow(1500)], { port: 1502 });
    await launch();
    await saveDefaults({
      port: 1502,
      unitId: 3,
      timeoutMs: 2000,
      concurrency: 4,
      pollIntervalMs: 7000,
    });
    await relaunch();
    await connect();
    await waitToSee('A1001');
    await openModel(103);
    await waitToSee('123.4 W');
    // That value is the overview's. This screen's own first read is still on its way.
    await pass(4000);
    device.requests.length = 0;
    await toggle(t.polling.poll);
    await pass(20000);
    expect(device.requests.filter(({ address }) => address === 40070)).toHaveLength(3);

    await goHome();
    await pass(10000);
    await startScan('10.0.0.1', '10.0.0.9');
    await waitToSee('Acme S5');
    expect(phone.network.sockets.mostAtOnce).toBe(4);
  });

  test('the appearance follows the system, or is light or dark', async () => {
    const scheme = () => {
      const { color } = screen.getByText(t.settings.appearance).props.style[1];
      return Object.keys(PALETTES).find((name) => PALETTES[name].muted === color);
    };
    jest.mocked(useColorScheme).mockReturnValue('dark');
    await launch();
    await openTab('settings');
    expect(scheme()).toBe('dark');
    await choose(t.settings.appearances.light);
    await relaunch();
    await openTab('settings');
    expect(scheme()).toBe('light');
  });
});

describe('Upgrade', () => {
  const entitlement = () =>
    phone.database.rows('preferences').find(({ id }) => id === 'entitlement')?.value;
  const openUpgrade = () => openTab('settings').then(() => tap(t.upgrade.name));

  test('says that no payment is taken, and Buy leads on to the write and unlocks it for good', async () => {
    await launchConnected(controllable());
    await openModel(123);
    await tap(t.model.edit('WMaxLimPct'));
    expect(shown()).toContain(t.upgrade.noPayment);
    await tap(t.upgrade.buy);
    expect(JSON.parse(entitlement())).toEqual({
      plus: true,
      purchaseId: expect.any(String),
      unlockToken: expect.any(String),
      verifiedAt: expect.any(Number),
    });
    expect(pathname()).toBe('/write');
    await tap(t.common.back);
    expect(pathname()).toMatch(/\/model$/);

    await relaunch();
    await openSaved();
    await openModel(123);
    await tap(t.model.edit('WMaxLimPct'));
    expect(pathname()).toBe('/write');
  });

  const storeGives = (purchase) => () => {
    for (const call of ['buyPlus', 'restore'])
      jest.spyOn(billing, call).mockImplementation(purchase);
  };

  test.each([
    ['cancelled', storeGives(async () => ({ kind: 'cancelled' })), t.upgrade.cancelled],
    ['an error', storeGives(async () => ({ kind: 'error', message: 'declined' })), 'declined'],
    ['a store that throws', storeGives(() => Promise.reject(new Error('no store'))), 'no store'],
    ['offline', () => setNetwork(OFFLINE), t.upgrade.offline],
  ])('%s is shown and keeps the stored entitlement', async (_, arrange, message) => {
    await launch();
    await openUpgrade();
    await arrange();
    await tap(t.upgrade.buy);
    await waitToSee(message);
    expect(entitlement()).toBeUndefined();

    for (const call of Object.values(billing)) call.mockRestore?.();
    await setNetwork(SITE_WIFI);
    await tap(t.upgrade.restore);
    const unlocked = entitlement();
    await pass(10000);
    await arrange();
    await tap(t.upgrade.restore);
    await waitToSee(message);
    expect([entitlement(), JSON.parse(unlocked).plus]).toEqual([unlocked, true]);
  });
});

describe('Feedback', () => {
  const words = t.feedback;
  const openFeedback = () => openTab('settings').then(() => tap(words.title));
  const send = () => tap(words.send).then(() => phone.mailDrafts.at(-1));

  test('attaches model IDs only, and addresses only with the tick', async () => {
    install(plainRegisters(), [], { host: '10.0.0.6' });
    await launchConnected(inverter({ Md: 'at 10.0.0.5', SN: 'A1001' }));
    await rename('Roof 10.0.0.5');
    await goBack();
    await connect('10.0.0.6');
    await goBack();
    await openFeedback();
    await choose(words.categories.device);
    await enter(words.message, 'Power reads too low');

    const plain = await send();
    expect(plain).toMatchObject({ recipients: [], body: expect.stringContaining('reads too low') });
    expect(plain.subject).toContain(words.categories.device);
    expect(plain.body).not.toContain('103');

    await toggle(words.withDevices);
    const withModels = JSON.stringify(await send());
    expect(withModels).toContain('1, 103');
    expect(withModels).not.toMatch(/\d+\.\d+\.\d+\.\d+|A1001|Roof/);

    await toggle(words.withAddresses);
    expect((await send()).body).toMatch(holding('10.0.0.6', '10.0.0.5'));
  });

  test('needs a message, and without a mail account says so and keeps the text', async () => {
    phone.hasMailAccount = false;
    await launch();
    await openFeedback();
    await send();
    expect(shown()).toContain(words.noMessage);
    await enter(words.message, 'Power reads too low');
    expect(await send()).toBeUndefined();
    expect(shown()).toContain(words.noAccount);
    await goBack();
    await tap(words.title);
    expect(typedIn(words.message)).toEqual(['Power reads too low']);
  });

  test.each([
    ['another mail app', true, words.noDraft],
    ['no mail app', false, words.noAccount],
  ])('on an iPhone with %s, tries a link and offers Copy', async (_, takesLinks, notice) => {
    Object.assign(phone, { hasMailAccount: false, takesMailLinks: takesLinks });
    await launch();
    await openFeedback();
    await enter(words.message, 'Too low');
    await send();
    expect(phone.openedLinks).toEqual(
      takesLinks ? [expect.stringContaining('body=Too%20low')] : []
    );
    expect(shown()).toContain(notice);
    await tap(words.copy);
    expect(phone.clipboard).toMatch(holding(words.categories.bug, 'Too low'));
  });
});
