import { formatAlike, formatQuantity, quantityText } from './quantity';

test.each([
  [7580, 'W', '7.58 kW'],
  [30388530, 'Wh', '30.39 MWh'],
  [141380, 'W', '141.4 kW'],
  [-1340, 'W', '−1.34 kW'],
  [37, 'W', '37 W'],
  [46.2, 'W', '46 W'],
  [4.25, 'W', '4.3 W'],
  [0, 'W', '0 W'],
  [-0.01, 'W', '0.0 W'],
  [999.6, 'W', '1.00 kW'],
  [99996, 'W', '100.0 kW'],
  [999960, 'VA', '1.00 MVA'],
  [12345.6, 'kWh', '12.35 MWh'],
  [3e38, 'W', '3.00e26 TW'],
  [49.987, 'Hz', '49.99 Hz'],
  [231.94, 'V', '231.9 V'],
  [67.5, '%', '67.5%'],
  [0.98512, '', '0.9851'],
  [123456.7, 'ms', '123457 ms'],
  [-0.0000123, 'Ω', '−1.23e-5 Ω'],
])('%d %s reads as %s', (value, unit, text) => {
  expect(quantityText(formatQuantity(value, unit))).toBe(text.replace(' ', '\u00a0'));
});

test('no digit is added to what the device gives', () => {
  expect(formatQuantity(244, 'V', 0).number).toBe('244');
  expect(formatQuantity(244, 'V', 1).number).toBe('244.0');
});

test('a column shares the prefix of its largest value', () => {
  expect(formatAlike([-1310, 260, 0], 'W')).toEqual({
    numbers: ['−1.31', '0.26', '0.00'],
    unit: 'kW',
  });
});
