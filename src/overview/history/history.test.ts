import { partWith } from '@testing/parts';
import { afterLooking, eventsAfter, keyOf, NEVER_READ, ongoingIn } from './events';
import { recordingChartsOf } from './recording';
import { timelineOf, withoutEchoes } from './timeline';
import { sinceLastVisit } from './visits';

describe('events', () => {
  const READINGS = {
    '.': { parts: [partWith({ 'l2-volts': '253.4' })] },
    A: { parts: [partWith({}, { alarms: [{ id: 'HOT' }] })] },
    '?': { parts: [partWith({}, { alarms: [{ id: 'HOT', isOld: true }] })] },
    L: { parts: [partWith({}, { state: 'limited' })] },
    x: { parts: [], failure: 'no-answer' },
  };

  /** A mark for each second, and a space where the app looks away. A bracket is an end that was seen. */
  function eventsIn(marks: string) {
    let state = NEVER_READ;
    const events = [...`${marks} `].flatMap((mark, at) => {
      const step =
        mark === ' '
          ? { state: afterLooking(state), ended: ongoingIn(state) }
          : eventsAfter(state, { at, failure: null, ...READINGS[mark] });
      state = step.state;
      return step.ended;
    });
    return events.map(
      ({ condition, startedAt, endedAt, isStartSeen, isEndSeen }) =>
        `${keyOf(condition)} ${isStartSeen ? '[' : ''}${startedAt}-${endedAt}${isEndSeen ? ']' : ''}`
    );
  }

  test.each([
    ['a calm device', '....', []],
    ['an alarm that never changes', 'AAA AA', []],
    ['a trip', '.AAA.', ['alarm HOT [1-4]']],
    ['a state', '.LL.', ['state limited [1-3]']],
    ['silence', '.xx.', ['failure no-answer [1-3]']],
    ['an alarm that was there at first', 'AA.', ['alarm HOT 0-2]']],
    ['an alarm that could not be read for a while', '.A??A.', ['alarm HOT [1-5]']],
    ['an alarm that went while it could not be read', '.AA?.', ['alarm HOT [1-2']],
    ['an alarm through silence', '.AxA.', ['failure no-answer [2-3]', 'alarm HOT [1-4]']],
    ['an alarm that came in silence', '.xA.', ['failure no-answer [1-2]', 'alarm HOT 2-3]']],
    ['an alarm that went in a gap', '.AA .', ['alarm HOT [1-2']],
    ['an alarm that came in a gap', '.. AA', ['alarm HOT 3-4']],
  ])('%s', (_, marks, expected) => expect(eventsIn(marks)).toEqual(expected));

  test('one watched device does not make the site look calm', () => {
    const spells = [{ deviceId: 'a', from: 0, to: 9000 }];
    const log = { deviceIds: ['a', 'b'], events: [{ startedAt: 1000 }], spells };
    expect(timelineOf(log, 9000)[0]).toMatchObject({ unwatchedMs: 8000, isPartial: true });
  });
});

test('a chart has the latest recording, with silence, export and a limit in their places', () => {
  const [day, role] = [86400000, 'power'];
  const points = [100, null, -100, 50, 50].map((value, at) => [day + at, value]);
  const [chart] = recordingChartsOf(
    [
      { watchedFrom: 0, role, points: [[0, 9999]] },
      { watchedFrom: day, role, points },
      // A short look on the way to Share.
      { watchedFrom: 2 * day, role, points: [0, 2000].map((at) => [2 * day + at, 70]) },
    ],
    { barCount: 4, events: [], ceilings: [{ from: day + 3, to: null, value: 50 }] }
  );
  expect(chart).toMatchObject({ from: day, to: day + 4, lowest: -100, highest: 100 });
  expect(chart.bars).toMatchObject([
    { span: [0.5, 1], ceiling: null },
    { span: null, isWatched: true },
    { span: [0, 0.5], ceiling: null },
    { span: [0.5, 0.75], ceiling: 0.75 },
  ]);
});

test('a bar is the mean over time, however densely a trip was sampled', () => {
  const points = [
    [0, 100],
    [90000, 0],
    [92000, 0],
    [94000, 0],
    [100000, 100],
  ];
  const [{ bars }] = recordingChartsOf([{ watchedFrom: 0, role: 'power', points }], {
    barCount: 1,
    events: [],
  });
  expect(bars[0].span).toEqual([0, 0.9]);
});

test('a state that lasts as long as an alarm is not listed beside it', () => {
  const event = (kind, endedAt) => ({ condition: { kind }, startedAt: 1, endedAt });
  const events = [event('alarm', 5), event('state', 5), event('state', 9)];
  expect(withoutEchoes(events)).toEqual([events[0], events[2]]);
});

describe('since the last visit', () => {
  const [THEN, TODAY] = ['2026-12-12', '2027-01-06'];
  const visit = (day, energy, firmware = '1.2') => ({ day, energy: String(energy), firmware });
  const device = (id, visits, more = {}) => ({
    id,
    identity: { manufacturer: 'Acme', modelName: 'Field 50' },
    savedOn: THEN,
    visits,
    ...more,
  });
  const yielding = (id, energy) => device(id, [visit(THEN, '1000.1'), visit(TODAY, energy)]);

  test('yields are exact, a low one leads, and a counter that fell gives none', () => {
    const plant = ['901000.3', '901000.1', '901000.1', '501000.1', '7'].map((energy, id) =>
      yielding(id, energy)
    );
    expect(sinceLastVisit(plant, TODAY).yields).toMatchObject([
      { deviceId: 3, energy: '500000', standing: { isLow: true, median: 900000, others: 3 } },
      { deviceId: 0, energy: '900000.2', standing: { isLow: false } },
      { deviceId: 1 },
      { deviceId: 2 },
    ]);
  });

  test('an inverter that was watched until last evening is not low today', () => {
    const at = (hour, day, energy) => ({ ...visit(day, energy), energyAt: hour * 3600000 });
    const plant = [9, 9, 9, 9, 17].map((hour, id) =>
      device(id, [at(hour, THEN, hour * 30000), at(36, TODAY, 600000)])
    );
    expect(sinceLastVisit(plant, TODAY).yields.slice(-2)).toMatchObject([
      { deviceId: 3, energy: '330000', standing: { others: 3 } },
      { deviceId: 4, energy: '90000', standing: null },
    ]);
  });

  test('names what is gone, new or updated, but not what has only not been asked', () => {
    const plant = [
      device('silent', [visit(THEN, 1)], { failure: 'no-answer' }),
      device('unasked', [visit(THEN, 1), visit('2027-01-05', 2)]),
      device('added', [visit(TODAY, 1)], { savedOn: TODAY }),
      device('updated', [visit(THEN, 1), visit(TODAY, 1, '2.0')]),
    ];
    expect(sinceLastVisit(plant, TODAY)).toMatchObject({
      day: THEN,
      changes: [
        { deviceId: 'silent', kind: 'gone' },
        { deviceId: 'added', kind: 'new' },
        { deviceId: 'updated', kind: 'firmware', from: '1.2', to: '2.0' },
      ],
    });
  });

  test.each([THEN, TODAY])('nothing is said from a visit on %s alone', (day) => {
    expect(sinceLastVisit([device('a', [visit(day, 1)])], TODAY)).toBeNull();
  });
});
