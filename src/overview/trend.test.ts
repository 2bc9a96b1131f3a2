import * as fc from 'fast-check';
import { SEEDED } from '@testing/protocol';
import { chartOf, scaleOf, withSample } from './trend';

const START = 1_800_000_000_000;
const polled = (values, stepMs = 2000, from = 0) =>
  values.map((value, index) => ({ at: START + from + index * stepMs, value }));
const steady = (count, value = 5) => Array(count).fill(value);

test('the first readings are whole bars at the right of a one-minute chart', () => {
  const chart = chartOf(polled([100, 300]), 2000);
  expect(chart).toMatchObject({ minutes: 1, unfilled: 28, lowest: 100, highest: 300 });
  expect(chart.bars).toEqual([...steady(28, null), 100, 300]);
});

test.each([
  [30, 1],
  [31, 2],
  [100, 5],
  [300, 10],
])('%i polls fill a window of %i minutes', (count, minutes) => {
  expect(chartOf(polled(steady(count)), 2000).minutes).toBe(minutes);
});

test('there is no chart before the first value', () => {
  expect(chartOf([], 2000)).toBeNull();
  expect(chartOf(polled([null, null]), 2000)).toBeNull();
});

test('a failed read and a pause are gaps', () => {
  expect(chartOf(polled([1, null, 3]), 2000).bars.slice(-3)).toEqual([1, null, 3]);
  const paused = [...polled([1]), ...polled([2], 2000, 10000)];
  expect(chartOf(paused, 2000).bars.slice(-6)).toEqual([1, null, null, null, null, 2]);
});

test('a device that is slower than the poll leaves no gaps', () => {
  const { bars } = chartOf(polled(steady(6), 8000), 2000);
  expect(bars.slice(-21)).toEqual(steady(21));
});

test('lowest and highest are those of the readings, not of the bars', () => {
  const chart = chartOf(polled([...steady(150), -40, 90, ...steady(140)]), 2000);
  expect(chart).toMatchObject({ lowest: -40, highest: 90 });
});

test('an hour of polling keeps ten minutes', () => {
  const history = polled(steady(1800)).reduce(withSample, []);
  expect(history).toHaveLength(300);
});

test('a clock that is set back starts the history anew', () => {
  expect(withSample(polled([1, 2]), { at: START - 5000, value: 3 })).toHaveLength(1);
});

test('power grows from zero, either way, and a frequency from below its lowest', () => {
  expect(scaleOf({ lowest: 4, highest: 8 }, 'W')).toEqual({ bottom: 0, base: 0, top: 8 });
  expect(scaleOf({ lowest: -8, highest: -4 }, 'W')).toEqual({ bottom: -8, base: 0, top: 0 });
  expect(scaleOf({ lowest: 60, highest: 62 }, '%')).toEqual({ bottom: 0, base: 0, top: 100 });
  expect(scaleOf({ lowest: 49, highest: 51 }, 'Hz')).toEqual({ bottom: 48, base: 48, top: 51 });
});

test('any history gives at most 60 bars, all within the scale', () => {
  const step = fc.tuple(fc.integer({ min: 1, max: 90000 }), fc.option(fc.integer()));
  const interval = fc.integer({ min: 500, max: 60000 });
  fc.assert(
    fc.property(fc.array(step), interval, fc.constantFrom('W', 'V'), (steps, intervalMs, unit) => {
      let at = START;
      const samples = steps.map(([afterMs, value]) => ({ at: (at += afterMs), value }));
      const chart = chartOf(samples.reduce(withSample, []), intervalMs);
      fc.pre(chart !== null);
      const { bottom, top } = scaleOf(chart, unit);
      expect(top).toBeGreaterThan(bottom);
      expect(chart.bars.length).toBeLessThanOrEqual(60);
      expect(chart.bars.filter((bar) => bar !== null && (bar < bottom || bar > top))).toEqual([]);
    }),
    SEEDED
  );
});
