import { control, launch, pass, tap } from '@testing/app';
import { StyleSheet } from 'react-native';
import processBackgroundImage from 'react-native/Libraries/StyleSheet/processBackgroundImage';
import { t } from '@/i18n';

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
