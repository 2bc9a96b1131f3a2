import { control, doubleTap, launch, openTab, pass, pathname, shown, tap } from '@testing/app';
import { act } from '@testing-library/react-native';
import { router } from 'expo-router';
import { t } from '@/i18n';
import { ask } from '@/stores/overlays.store';

const askTo = (title, isDestructive) =>
  ask({ title, body: '', answers: [{ value: 'yes', label: 'Yes', isDestructive }] });

test('a double tap opens one screen, and goes back by one', async () => {
  await launch();
  await openTab('settings');
  await doubleTap(t.feedback.title);
  await act(() => router.navigate('/upgrade'));
  await pass();
  await doubleTap(t.common.back);
  expect(pathname()).toBe('/feedback');
  await tap(t.common.back);
  expect(pathname()).toBe('/settings');
});

test.each([true, false])(
  'a dialog that opens under the finger is not confirmed (destructive: %s)',
  async (isDestructive) => {
    await launch();
    const answers = [];
    await act(() => void askTo('Sure?', isDestructive).then((answer) => answers.push(answer)));
    await pass(200);
    await tap('Yes');
    expect(answers).toEqual([]);
    await pass(500);
    await tap('Yes');
    expect(answers).toEqual(['yes']);
  }
);

test('a late tap on a dialog does not answer the one that replaced it', async () => {
  await launch();
  const answers = [];
  await act(() => void askTo('First', true).then((answer) => answers.push(answer)));
  await pass(1000);
  const { onClick } = control('Yes').props;
  await act(() => {
    void askTo('Second', true).then((answer) => answers.push(answer));
    onClick({ nativeEvent: {}, currentTarget: 1, target: 1 });
  });
  await pass(1000);
  expect(answers).toEqual([null]);
  expect(shown()).toContain('Second');
});
