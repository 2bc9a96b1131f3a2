import { control, launch, pass, pathname, shown, tap } from '@testing/app';
import { act, fireEvent } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import processBackgroundImage from 'react-native/Libraries/StyleSheet/processBackgroundImage';
import { t } from '@/i18n';
import { confirm } from '@/stores/overlays.store';

/** What React Native would draw over the control's own colour. */
const layersOver = (name) =>
  processBackgroundImage(StyleSheet.flatten(control(name).props.style).backgroundImage);

test('a tapped control lights up, alone and for a moment', async () => {
  await launch();
  expect(layersOver(t.home.connect)).toEqual([]);

  await tap(t.home.connect);
  expect(layersOver(t.home.connect)).toMatchObject([{ type: 'linear-gradient' }]);
  expect(layersOver(t.home.scan)).toEqual([]);

  await pass(200);
  expect(layersOver(t.home.connect)).toEqual([]);
});

test('the light comes before the action', async () => {
  await launch();
  await fireEvent.press(control(t.home.scan));
  expect([layersOver(t.home.scan).length, pathname()]).toEqual([1, '/']);
  await pass();
  expect(pathname()).toBe('/scan');
});

test('a tap on a dialog does not confirm one that replaces it', async () => {
  await launch();
  const answers = [];
  const askTo = (title) =>
    act(() => void confirm(title, '', 'Yes').then((isYes) => answers.push([title, isYes])));
  await askTo('First');
  await pass(1000);
  await fireEvent.press(control('Yes'));
  await askTo('Second');
  await pass(1000);
  expect(answers).toEqual([['First', false]]);
  expect(shown()).toContain('Second');
});
