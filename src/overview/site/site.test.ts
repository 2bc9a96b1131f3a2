import { partWith, plantOf } from '@testing/parts';
import { describeFinding, describeTotals } from '@/i18n/describe-findings';
import { afterRound, findingsOf } from './findings';
import { totalsOf } from './totals';

const named = (findings) => findings.map(({ deviceId, id }) => `${deviceId} ${id}`);
const found = (devices) => named(findingsOf(devices));
const changed = (devices, changes) => devices.map((each) => ({ ...each, ...changes[each.id] }));

describe('the total', () => {
  test('is exact, and has no meter in it', () => {
    const meter = { id: 'm', identity: {}, parts: [partWith({ power: 900 }, { role: 'meter' })] };
    expect(totalsOf([...plantOf(['0.1', '0.2']), meter])).toMatchObject({
      power: '0.3',
      counted: 2,
    });
  });

  test('leaves out what is old, silent or never read, and says so', () => {
    const totals = totalsOf(
      changed(plantOf([1000, 2000, 4000, 8000, 16000], { rating: 4000 }), {
        2: { isOld: true },
        3: { failure: 'no-answer' },
        4: { parts: [partWith({ power: 8000 }, { isOld: true })] },
        5: { parts: [], isInverter: true },
      })
    );
    expect(totals.bars.map(({ share }) => share)).toEqual([0.25, 0, 0, 0, 0]);
    expect(describeTotals(totals)).toEqual({
      figure: { number: '1.00', unit: 'kW' },
      label: 'AC power of 1 of 5 inverters',
      barsLabel: 'Each against its own rating',
    });
  });

  test('is unknown, not zero, where no inverter gives a power', () => {
    expect(totalsOf(changed(plantOf([1]), { 1: { parts: [partWith({})] } })).power).toBeNull();
  });

  test('draws the bars against the strongest where a rating is missing', () => {
    expect(totalsOf(plantOf([500, 2000, -5])).bars.map(({ share }) => share)).toEqual([0.25, 1, 0]);
  });
});

describe('findings', () => {
  test('a device has only the first that applies, and alarms lead', () => {
    const limited = { state: 'limited' };
    const alarmed = [partWith({ power: 0 }, { ...limited, alarms: [{ id: 'GROUND_FAULT' }] })];
    const plant = changed(plantOf([0, 0, 0, 0, 24000, 41000, 41000, 41000]), {
      1: { parts: alarmed, failure: 'other-device' },
      2: { parts: [partWith({ power: 1 }, limited)] },
      3: { parts: alarmed },
      4: { parts: [partWith({ power: 0 }, { state: 'fault' })] },
    });
    expect(found(plant)).toEqual([
      '3 alarm',
      '4 alarm',
      '5 below-peers',
      '2 limited',
      '1 no-answer',
    ]);
  });

  test('a low inverter is given with both figures', () => {
    const [finding] = findingsOf(plantOf([24000, ...Array(11).fill(41000)]));
    expect(describeFinding(finding)).toMatchObject({
      status: 'Low',
      detail: '41% below the 11 like it',
      explanation: expect.stringMatching(/24.00\skW.* 41.00\skW/),
    });
  });

  test.each([
    ['just under three quarters', plantOf([2999, 4000, 4000, 4000]), ['1 below-peers']],
    [
      'at dusk, with its nameplate unread',
      changed(plantOf([0, 900, 900, 900], { rating: 50000 }), {
        1: { parts: [partWith({ power: 300 })] },
      }),
      [],
    ],
    ['at three quarters', plantOf([3000, 4000, 4000, 4000]), []],
    ['among three', plantOf([1000, 4000, 4000]), []],
    ['at dusk', plantOf([100, 4999, 4999, 4999], { rating: 50000 }), []],
    ['after dawn', plantOf([100, 5000, 5000, 5000], { rating: 50000 }), ['1 below-peers']],
    ['at dusk with no rating', plantOf([10, 499, 499, 499]), []],
  ])('an inverter %s', (_, plant, expected) => expect(found(plant)).toEqual(expected));

  test.each([
    ['is old', { isOld: true }],
    ['is another model', { identity: { manufacturer: 'Acme', modelName: 'Field 20' } }],
    ['has a battery', { parts: [partWith({ power: 4000 }), partWith({}, { role: 'battery' })] }],
  ])('one that %s is no peer', (_, change) => {
    expect(found(changed(plantOf([1000, 4000, 4000, 4000]), { 4: change }))).toEqual([]);
  });

  test('while watching, low takes three rounds in a row to come and to go', () => {
    let steady = { findings: [] };
    const shown = [...'LL-LLL--L---'].map((mark) => {
      const round = findingsOf(plantOf([mark === 'L' ? 1000 : 4000, 4000, 4000, 4000]));
      steady = afterRound(steady, round);
      return steady.findings.length > 0 ? 'L' : '-';
    });
    expect(shown.join('')).toBe('-----LLLLLL-');
  });

  test('while watching, silence takes the place of low at once', () => {
    const plant = plantOf([1000, 4000, 4000, 4000]);
    const round = findingsOf(changed(plant, { 1: { failure: 'no-answer' } }));
    const { findings } = afterRound({ findings: findingsOf(plant) }, round);
    expect(named(findings)).toEqual(['1 no-answer']);
  });
});
