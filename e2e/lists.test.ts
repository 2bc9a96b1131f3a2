import { t } from '@/i18n';
import { SITE_DEVICES } from '@/platform/preview.web';
import { previewForEachTest } from './preview';
import { startingWith } from './user';

const preview = previewForEachTest();

// As Excel saves it in Windows-1252, where 0x80 is the euro sign.
const SHEET = Buffer.from(
  [
    'Name;Register;Type;Gain;Unit',
    'Vorlauf;11;S16;10;°C',
    'Preis;12;U16;1000;\x80',
    'Pumpe;13.b2;;;',
  ].join('\r\n'),
  'latin1'
);

test('a maker’s sheet is answered by its live values, and goes on to Home Assistant', async () => {
  const user = await preview.open();
  const { page } = user;
  await user.connect(SITE_DEVICES.generic.host);
  await user.tap(t.maps.title);
  await user.tap(t.maps.use);
  await user.tap(t.maps.import);
  await user.tap(t.upgrade.buy);
  await user.tap(t.upgrade.proceed);
  const [picker] = await Promise.all([page.waitForEvent('filechooser'), user.tap(t.maps.import)]);
  await picker.setFiles({ name: 'Pump.csv', mimeType: 'text/csv', buffer: SHEET });

  await user.tap(startingWith('At 1'), 'radio');
  await user.tap(startingWith('Holding registers'), 'radio');
  await user.tap('It divides. Vorlauf: 15.0 °C. Preis: 0.155 €', 'radio');
  await user.see(t.lists.leftOut(1));
  await user.tap(t.lists.importValues(2));
  await user.control('Preis: 0.155 €').waitFor();

  await user.tap(t.maps.export);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    user.answer(t.lists.export.yaml),
  ]);
  expect(download.suggestedFilename()).toMatch(/\.yaml$/);
});
