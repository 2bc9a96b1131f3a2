import {
  control,
  controls,
  enter,
  goBack,
  holding,
  pass,
  phone,
  pullToRefresh,
  relaunch,
  shown,
  tap,
  toggle,
  waitToSee,
} from '@testing/app';
import { act, fireEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { t } from '@/i18n';
import * as wording from '@/i18n/describe';
import {
  connect,
  controllable,
  install,
  inverter,
  launchConnected,
  listedModels,
  openModel,
  openRow,
  openSaved,
  savedDevices,
  shownValues,
  typedIn,
} from '@testing/journeys';
import * as quirks from '@tools/stand-in/quirks';
import { commonModel, SunSpecImage } from '@tools/stand-in/sunspec-image';

const meter = (W: number) => ({ id: 203, values: { W, W_SF: 0 } });
const withModel = (model) => new SunSpecImage([commonModel(), model]);
const HIDE = holding(...t.model.hide('\0').split('\0'));
const NOTICE_OF_PARTIAL = t.device.partial('').trim();

describe('Device Detail', () => {
  test('lists each model with its ID, name and length, and copies the serial number', async () => {
    await launchConnected(controllable({}, [{ id: 64999, words: [1, 2, 3] }]));
    expect(shown()).toMatch(holding('\n1\nIdentity\n', t.device.modelFacts(66, 40002)));
    expect(shown()).toMatch(holding('\n64999\n', t.device.unknownModel, 3, '\n103\nInverter', 50));
    await tap(t.device.copySerial);
    expect(phone.clipboard).toBe('A1001');
  });

  test('a partial list is kept and flagged, and a pull completes it', async () => {
    const image = controllable();
    const device = await launchConnected(image, [quirks.hole(image.model(123).address, 4)]);
    expect(listedModels()).toEqual([1, 103]);
    expect(shown()).toMatch(holding(NOTICE_OF_PARTIAL, '04 Device failure'));

    device.quirks = [];
    await pullToRefresh();
    expect(listedModels()).toEqual([1, 103, 123]);
    expect(shown()).not.toContain(NOTICE_OF_PARTIAL);
  });

  test('a partial list never replaces a complete one', async () => {
    const image = controllable();
    const device = await launchConnected(image);
    const [{ models }] = savedDevices();
    for (const id of [123, 1]) {
      device.quirks = [quirks.hole(image.model(id).address, 4)];
      await tap(t.device.refresh);
      await goBack();
      await connect();
      expect(listedModels()).toEqual([1, 103, 123]);
      expect(savedDevices()).toMatchObject([{ models, serial: 'A1001', partial: 'null' }]);
    }
  });

  test('each Common model heads a section, and a repeated model opens at its own address', async () => {
    const meters = [commonModel({ Md: 'East' }), meter(11), commonModel({ Md: 'West' }), meter(22)];
    await launchConnected(new SunSpecImage([commonModel(), { id: 103 }, ...meters]));
    expect(shown()).toMatch(holding('\n103\n', 'Acme East', '\n203\n', 'Acme West', '\n203\n'));
    await fireEvent.press(controls(/\b203\b/)[1]);
    await pass(100);
    expect(shownValues().W).toBe('22 W');
    expect(shown()).toContain(t.device.commonSection(3, 'Acme West'));
  });
});

describe('a model that has moved', () => {
  test('is found again by a new walk', async () => {
    await launchConnected(inverter());
    await openModel(103);
    const moved = controllable({}, [meter(999)]);
    moved.write(103, { W: 555 });
    install(moved);
    await tap(t.device.refresh);
    await pass(2000);
    expect(shownValues().W).toBe('55.5 W');
    await goBack();
    expect(listedModels()).toEqual([1, 203, 103, 123]);
  });

  test.each([
    ['is gone', [meter(11)], [{ id: 103, values: { W: 22, W_SF: 0 } }]],
    ['has a twin', [meter(11), meter(22)], [{ id: 123 }, meter(11), meter(22)]],
  ])('and %s shows no values in its place', async (_, before, after) => {
    await launchConnected(new SunSpecImage([commonModel(), ...before]));
    await fireEvent.press(controls(/\b203\b/)[0]);
    await pass(100);
    install(new SunSpecImage([commonModel(), ...after]));
    await tap(t.device.refresh);
    await waitToSee(t.model.moved);
    expect(shownValues()).toEqual({});
  });
});

describe('Model View', () => {
  const values = {
    ...{ W: -1234, W_SF: -1, Hz: 5000, Hz_SF: -2, PF: 98, PF_SF: -2, VAr: 3, VAr_SF: 2 },
    ...{ TmpCab: 415, Tmp_SF: -1, A: 77, St: 4, StVnd: 9, Evt1: 0b11 + 2 ** 20 },
  };
  const open = async (model = { id: 103, values }, ways = []) => {
    const image = withModel(model);
    const device = await launchConnected(image, ways);
    await openModel(model.id);
    return { image, device };
  };

  test('shows scaled values, units, symbols, flags and markers', async () => {
    const { image } = await open();
    expect(shownValues()).toMatchObject({
      W: '-123.4 W',
      Hz: '50.00 Hz',
      PF: '0.98',
      VAr: '300 var',
      TmpCab: '41.5 °C',
      St: 'Producing',
      StVnd: '9',
      Evt1: `Ground fault, DC voltage too high, ${t.model.bit(20)}`,
      // The first has no scale factor, and the others hold their markers.
      A: '—',
      VA: '—',
      WH: '—',
    });
    expect(shown()).toContain('\nPower\nW\n-123.4 W\nR\nState\nSt\nProducing\nMPPT\n');
    expect(Object.keys(shownValues()).slice(0, 4)).toEqual(['W', 'St', 'Evt1', 'A']);
    expect(controls(t.model.edit('W'))).toEqual([]);

    image.write(103, { St: 77 });
    await tap(t.device.refresh);
    expect(shownValues().St).toBe('77');
  });

  test('searches names and labels, and hides unimplemented points on request', async () => {
    await open();
    expect(shownValues().W_SF).toBeUndefined();
    await tap(t.model.scaleFactors);
    const all = shownValues();
    const missing = Object.keys(all).filter((name) => all[name] === '—');
    await enter(t.model.search, 'cabinet');
    expect(Object.keys(shownValues())).toEqual(['TmpCab']);
    await enter(t.model.search, 'hz');
    expect(Object.keys(shownValues())).toEqual(['Hz', 'Hz_SF']);
    await enter(t.model.search, 'energy');
    expect(Object.keys(shownValues())).toEqual(['WH']);
    await enter(t.model.search, 'nonesuch');
    expect(shown()).toContain(t.model.noMatch);

    await enter(t.model.search, '');
    expect(control(t.model.hide(missing.length), 'switch')).not.toBeChecked();
    await toggle(t.model.hide(missing.length));
    expect(Object.keys(shownValues())).toHaveLength(Object.keys(values).length - 1);
  });

  test('a tap on a row shows its address, type, raw words and scale factor', async () => {
    await open();
    await openRow('W');
    const { address, type, words, sf } = t.model.details;
    expect(shown()).toMatch(holding(address, 40084, type, 'int16', words, '0xFB2E', sf, '-1'));
  });

  test('shows the age of the reading, and a refresh takes one request', async () => {
    const { device } = await open();
    await pass(10500);
    expect(shown()).toMatch(holding(t.polling.read(t.common.secondsAgo(10))));
    // The idle connection has been released, so the first refresh also checks who answers.
    device.requests.length = 0;
    await tap(t.device.refresh);
    expect(device.requests).toHaveLength(2);
    device.requests.length = 0;
    await tap(t.device.refresh);
    expect(device.requests).toHaveLength(1);
    expect(shown()).toContain(t.polling.read(t.common.justNow));
  });

  test('long numbers are grouped, and extreme floats take an exponent', async () => {
    await open({ id: 113, values: { WH: 30388530, A: 1.5e-7, W: -3e30 } });
    expect(shownValues()).toMatchObject({
      WH: '30\u2009388\u2009530 Wh',
      A: '1.5e-7 A',
      W: '-3e30 W',
    });
  });

  test('Poll, the search and the switch are remembered, also after a restart', async () => {
    const { image } = await open();
    await toggle(t.polling.poll);
    await toggle(HIDE);
    await enter(t.model.search, 'power');
    await relaunch();
    await openSaved();
    await openModel(103);
    expect(typedIn(t.model.search)).toEqual(['power']);
    expect(control(HIDE, 'switch')).toBeChecked();
    image.write(103, { W: 50 });
    await pass(2000);
    expect(shownValues()).toMatchObject({ W: '5.0 W' });
    expect(shownValues().Hz).toBeUndefined();
  });

  test('an opened numeric row shows its trend, from before it was opened', async () => {
    const { image } = await open();
    await toggle(t.polling.poll);
    image.write(103, { W: 500 });
    await pass(4000);
    await openRow('W');
    expect(shown()).toContain(t.trend.range('−123', '50\u00a0W'));
  });

  test('opens at a given point, past a remembered search and a closed group', async () => {
    const { image } = await open({ id: 160, length: 168, values: { DCW_SF: 0 } });
    await enter(t.model.search, 'nonesuch');
    await goBack();
    const point = encodeURIComponent('module[1].DCW');
    await act(() =>
      router.navigate(
        `/device/${savedDevices()[0].id}/model?model=160&address=40070&point=${point}`
      )
    );
    await pass(100);
    const { start } = image.slot(160, 'module[1].DCW');
    expect(shown()).toMatch(
      holding('Input 2', 'DC power', t.model.details.address, start, 'Input 3')
    );
  });

  test('other-layout: raw words, and on request the definition with no pencil', async () => {
    await open({ id: 64112, length: 88, values: { Port: 3 } });
    expect(shown()).toContain(t.model.otherLayout.text(88));
    expect(shownValues()[40072]).toBe('0x0003');
    await tap(t.model.otherLayout.action);
    expect(shown()).toContain(t.model.forced.title);
    expect(shownValues().Port).toBe('3');
    expect(controls(holding(t.model.edit('')))).toEqual([]);
  });

  test('groups open and close', async () => {
    const modules = { DCW_SF: 0, 'module[0].DCW': 11, 'module[1].DCW': 22 };
    await open({ id: 160, length: 48, values: modules });
    const powers = () => controls(/, DCW: /).map(({ props }) => props.accessibilityLabel);
    expect(powers()).toEqual(['DC power, DCW: 11 W', 'DC power, DCW: 22 W']);
    await tap('Input 1');
    expect(powers()).toEqual(['DC power, DCW: 22 W']);
    await tap('Input 1');
    expect(powers()).toHaveLength(2);
  });

  test('a model with no definition shows raw words at their addresses', async () => {
    await open({ id: 64999, words: [0x1234, 0xffff] });
    expect(shownValues()).toEqual({ 40072: '0x1234', 40073: '0xFFFF' });
  });

  test('words beyond a definition show raw', async () => {
    const { image } = await open({ id: 103, length: 51, values });
    image.set('holding', 40122, [0xbeef]);
    await tap(t.device.refresh);
    expect(shownValues()).toMatchObject({ W: '-123.4 W', 40122: '0xBEEF' });
    expect(shown()).toContain(t.model.lengths.longer(51));
  });

  test('a point that cannot be read is neither zero nor unimplemented, nor hidden', async () => {
    const { image, device } = await open();
    device.quirks = [quirks.hole(image.slot(103, 'W_SF').start)];
    await tap(t.device.refresh);
    await toggle(HIDE);
    expect(shownValues()).toMatchObject({ W: t.model.unreadable, Hz: '50.00 Hz' });

    device.quirks = [];
    await tap(t.device.refresh);
    expect(shownValues().W).toBe('-123.4 W');
  });

  test('a first read that fails shows its reason and no values', async () => {
    const device = await launchConnected(inverter());
    device.quirks = [quirks.mute()];
    await openModel(103);
    await waitToSee(t.problems.fault({ kind: 'timeout' }));
    expect(shownValues()).toEqual({});
    device.quirks = [];
    await tap(t.common.tryAgain);
    await waitToSee('123.4 W');
  });

  test('a refresh draws only the rows that changed', async () => {
    const { image } = await open();
    const drawing = jest.spyOn(wording, 'describeValue');
    await toggle(t.polling.poll);
    // Long enough for the device's last-seen time to be stored again.
    await pass(35000);
    image.write(103, { Hz: 4999, W_SF: -2 });
    await pass(2000);
    expect(drawing.mock.calls.map(([{ slot }]) => slot.path).sort()).toEqual(['Hz', 'W']);
    expect(shownValues()).toMatchObject({ W: '-12.34 W', Hz: '49.99 Hz' });
  });
});
