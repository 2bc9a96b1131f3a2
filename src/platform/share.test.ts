import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { openShareSheet } from './share';

const mockSheet = jest.fn();
jest.mock(
  '../../node_modules/react-native/Libraries/ActionSheetIOS/NativeActionSheetManager',
  () => ({
    showShareActionSheetWithOptions: (...call) => mockSheet(...call),
  })
);

const report = { name: 'Barn.html', mimeType: 'text/html', text: '<p>21 °C</p>' };

beforeEach(() => mockSheet.mockClear());
afterEach(() => jest.restoreAllMocks());

it('does not wait for a sheet that never answers, and still reports a later failure', async () => {
  let onFailure;
  const failure = new Promise((resolve) => (onFailure = resolve));
  expect(await openShareSheet('7.2 kW', onFailure)).toBe('opened');
  const [content, fail] = mockSheet.mock.lastCall;
  expect(content.message).toBe('7.2 kW');
  fail('no space');
  expect(await failure).toBe('no space');
});

it('hands iOS a file', async () => {
  expect(await openShareSheet(report, () => {})).toBe('opened');
  expect(await new File(mockSheet.mock.lastCall[0].url).text()).toBe(report.text);
});

it('hands Android none, since it would open the sheet without it', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  expect(await openShareSheet(report, () => {})).toBe('unavailable');
});
