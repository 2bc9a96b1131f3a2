import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { t } from '@/i18n';
import { confirm } from '@/stores/overlays.store';
import { DialogHost } from './DialogHost';

jest.useFakeTimers();

beforeEach(() =>
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <DialogHost>
        <Text>Beneath</Text>
      </DialogHost>
    </SafeAreaInsetsContext>
  )
);

test('a second question follows the first at once, and no Modal is presented', async () => {
  await act(() => void confirm('First?', '', 'Yes').then(() => confirm('Second?', '', 'Yes')));
  await fireEvent.press(screen.getByLabelText(t.common.cancel));
  expect(screen.getByText('Second?')).toBeOnTheScreen();
  expect(JSON.stringify(screen.toJSON())).not.toContain('"type":"Modal"');
  await fireEvent.press(screen.getByLabelText(t.common.cancel));
});

test('a dialog takes the screen reader and Back, and hands them back', async () => {
  AccessibilityInfo.sendAccessibilityEvent.mockClear();
  const remove = jest.fn();
  const listen = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove });
  let answer;
  await act(() => void (answer = confirm('Delete?', '', 'Yes')));
  expect(AccessibilityInfo.sendAccessibilityEvent).not.toHaveBeenCalled();
  await act(() => jest.advanceTimersByTime(1));
  expect(AccessibilityInfo.sendAccessibilityEvent.mock.lastCall[1]).toBe('focus');
  expect(screen.queryByText('Beneath')).toBeNull();

  await act(() => expect(listen.mock.lastCall[1]()).toBe(true));
  expect([await answer, remove.mock.calls.length]).toEqual([false, 1]);
  expect(screen.getByText('Beneath')).toBeOnTheScreen();
});

test('VoiceOver’s escape gesture cancels a dialog', async () => {
  let answer;
  await act(() => void (answer = confirm('Delete?', '', 'Yes')));
  await fireEvent(screen.getByLabelText('Delete?').parent, 'accessibilityEscape');
  expect(await answer).toBe(false);
});
