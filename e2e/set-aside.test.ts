import { t } from '@/i18n';
import { SITE_DEVICES } from '@/platform/preview.web';
import { previewForEachTest } from './preview';

const { generic, meter } = SITE_DEVICES;
const preview = previewForEachTest();

// These run in the page, as text because Babel would give an async function helpers that it lacks.
// expo-sqlite keeps each database in this folder, under a random name and behind a 4096-byte header.
const FOLDER = `(await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite'))`;
const SPOIL_DATABASE = `(async () => {
  for await (const handle of ${FOLDER}.values()) {
    if ((await (await handle.getFile()).slice(4096, 4102).text()) !== 'SQLite') continue;
    // The app's worker holds the file for a moment after its page has gone.
    let stream;
    while (!stream) stream = await handle.createWritable({ keepExistingData: true }).catch(() => {});
    await stream.write({ type: 'write', position: 4096, data: 'not a database' });
    await stream.close();
    return handle.name;
  }
})()`;
const textOf = (name) =>
  `(async () => (await (await ${FOLDER}.getFileHandle('${name}')).getFile()).text())()`;

test('a file that is no database is set aside untouched, and the user goes on', async () => {
  const user = await preview.open();
  const { page } = user;
  await user.connect(generic.host);
  await user.see('Generic Modbus');
  await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  const name = await page.evaluate(SPOIL_DATABASE);
  const spoilt = await page.evaluate(textOf(name));
  expect(spoilt).toContain(generic.host);

  await page.goto('/');
  await user.tap(t.startUp.setAside);
  await user.answer(t.startUp.setAsideQuestion.answer);
  await user.see(t.home.empty);
  await user.connect(meter.host);
  await user.control(t.device.registers).waitFor();
  await page.goto('/');
  await user.openSaved(meter.host);

  await page.goto('/blank');
  expect(await page.evaluate(textOf(name))).toBe(spoilt);
});

test('a second tab cannot set aside the data that the first is using', async () => {
  const first = await preview.open();
  await first.see(t.home.empty);
  const second = await preview.open({ context: first.page.context() });
  await second.control(t.common.tryAgain).waitFor();
  expect(await second.control(t.startUp.setAside).count()).toBe(0);
});
