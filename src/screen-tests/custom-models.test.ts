import {
  answer,
  goBack,
  holding,
  launch,
  pathname,
  phone,
  relaunch,
  setAppState,
  shown,
  tap,
} from '@testing/app';
import { t } from '@/i18n';
import {
  controllable,
  goHome,
  importFile,
  launchConnected,
  openCustomModels,
  openModel,
  openSaved,
  shownValues,
  unlockPlus,
} from '@testing/journeys';

const words = t.models;
const model = (id: number, ...points: object[]) => ({ id, group: { points } });
const word = (name: string, more = {}) => ({ name, type: 'uint16', ...more });
const stored = () => phone.database.rows('customModels');

async function openWithDevice() {
  await launchConnected(controllable({}, [{ id: 64900, words: [215, 0x4869] }]));
  await goBack();
  await unlockPlus();
  await openCustomModels();
}

async function valuesOfModel(id: number) {
  await goHome();
  await openSaved();
  await openModel(id);
  const values = shownValues();
  await goHome();
  await openCustomModels();
  return values;
}

test('the free version gets Upgrade in place of Custom Models', async () => {
  await launch();
  await openCustomModels();
  expect(pathname()).toBe('/upgrade');
});

test('the smallest file takes effect on a saved device at once, and deleting it undoes that', async () => {
  const points = [word('Level'), { name: 'Tag', type: 'string', size: 1 }];
  await openWithDevice();
  await importFile(model(64900, ...points));
  expect(await valuesOfModel(64900)).toEqual({ Level: '215', Tag: 'Hi' });

  await importFile(model(64900, word('ID'), word('L'), word('Depth'), points[1]));
  await answer(words.replace);
  expect(await valuesOfModel(64900)).toEqual({ Depth: '215', Tag: 'Hi' });

  await tap(words.deleteOne(64900));
  await answer(t.common.delete);
  expect(shown()).toContain(words.empty);
  expect(await valuesOfModel(64900)).toEqual({ 40072: '0x00D7', 40073: '0x4869' });
});

test('replacing a built-in model asks first, and deleting the replacement brings it back', async () => {
  await openWithDevice();
  await importFile(model(103, word('Mine')));
  expect(shown()).toContain(words.replaceBuiltIn.title(103));
  await answer(t.common.cancel);
  expect(stored()).toEqual([]);

  await importFile(model(103, word('Mine')));
  await answer(words.replace);
  await relaunch();
  expect(Object.keys(await valuesOfModel(103)).filter(isNaN)).toEqual(['Mine']);

  await tap(words.deleteOne(103));
  await answer(t.common.delete);
  expect((await valuesOfModel(103)).W).toBe('123.4 W');
});

test('a rejected file changes nothing, and its first error names the place and value', async () => {
  const nested = (depth: number) => ({
    name: 'g',
    points: [word('P')],
    groups: depth > 0 ? [nested(depth - 1)] : [],
  });
  const counted = { name: 'g', count: 'NCrv', points: [word('P')] };
  await openWithDevice();
  await importFile(model(64900, word('Level')));
  const before = phone.database.dump();
  for (const [content, ...parts] of [
    ['{"id": 64900,', 'not valid JSON'],
    [model(64900, word('A'), word('B', { type: 'uint12' }), {}), 'uint12', 'points[1]'],
    [model(64900, word('A', { sf: 'A_SF' })), 'A_SF', 'points[0]'],
    [model(64900, { name: 'A', type: 'string' }), 'size', 'points[0]'],
    [{ id: 64900, group: { points: [word('A')], groups: [counted] } }, 'NCrv', 'groups[0]'],
    [{ id: 64900, group: nested(9) }, 'too large'],
  ]) {
    await importFile(content);
    expect(shown()).toMatch(holding(words.rejected, ...parts));
  }

  const bytes = jest.fn();
  phone.file = { name: 'film.mp4', size: 2 * 1024 * 1024 + 1, bytes };
  await tap(words.import);
  expect(shown()).toContain('too large');
  expect(bytes).not.toHaveBeenCalled();
  expect(phone.database.dump()).toBe(before);
});

test('an import that is cancelled or interrupted loses nothing', async () => {
  await openWithDevice();
  await tap(words.import);
  expect(shown()).not.toContain(words.rejected);
  await importFile(model(64900, word('Level')));
  const before = stored();

  phone.file.bytes = () => Promise.reject(new Error('the file is gone'));
  await tap(words.import);
  expect(shown()).toContain('the file is gone');

  await importFile(model(64900, word('Depth')));
  await setAppState('background');
  await setAppState('active');

  await importFile(model(64900, word('Depth')));
  phone.database.beforeStatement = () => Promise.reject(new Error('disk is full'));
  await answer(words.replace);
  expect(shown()).toContain('disk is full');
  phone.database.beforeStatement = () => {};
  expect(stored()).toEqual(before);
  expect((await valuesOfModel(64900)).Level).toBe('215');
});
