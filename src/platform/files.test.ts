import { Directory, File } from 'expo-file-system';
import * as fc from 'fast-check';

import { saveFile } from './files';
import { safeFileName } from './outgoingFile';

// jest-expo backs it with the file system in memory that the package ships.
const native = jest.requireActual(
  '../../node_modules/expo-file-system/build/ExpoFileSystem'
).default;
const FOLDER = 'file:///mock/document/';
const list = { name: 'Barn.csv', mimeType: 'text/csv', text: 'Name\r\nSüd' };
const failure = (code) => Object.assign(new Error(code), { code });
const textOf = (name) => new File(FOLDER, name).text();

beforeEach(() => {
  native.__resetMockFileSystem();
  native.pickDirectoryAsync = async () => ({ uri: FOLDER });
});
afterEach(() => jest.restoreAllMocks());

it('saves in the folder that the user picks', async () => {
  expect(await saveFile(list)).toBe('saved');
  expect(await textOf('Barn.csv')).toBe(list.text);
});

it('on iOS, numbers a file whose name is taken, as Android does by itself', async () => {
  const { createFile } = native.FileSystemDirectory.prototype;
  jest
    .spyOn(native.FileSystemDirectory.prototype, 'createFile')
    .mockImplementation(function (name) {
      if (new File(FOLDER, name).exists) throw failure('ERR_FILE_ALREADY_EXISTS');
      return createFile.call(this, name);
    });
  for (const text of ['first', 'second', 'third']) await saveFile({ ...list, text });
  const texts = await Promise.all(['Barn.csv', 'Barn (2).csv', 'Barn (3).csv'].map(textOf));
  expect(texts).toEqual(['first', 'second', 'third']);
});

it.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
  '%s is no failure',
  async (code) => {
    native.pickDirectoryAsync = () => Promise.reject(failure(code));
    expect(await saveFile(list)).toBe('cancelled');
  }
);

it('reports a full disk, and leaves no empty file that could pass for the real one', async () => {
  jest
    .spyOn(native.FileSystemFile.prototype, 'write')
    .mockRejectedValue(new Error('No space left'));
  await expect(saveFile(list)).rejects.toThrow('No space left');
  expect(new Directory(FOLDER).list()).toEqual([]);
});

it('any name becomes one visible file that keeps its extension', () => {
  const pieces = fc.oneof(
    fc.constantFrom('/', '\\', '.', ' ', '\n'),
    fc.string({ unit: 'binary' })
  );
  fc.assert(
    fc.property(fc.array(pieces, { maxLength: 40, size: 'max' }), (parts) => {
      const name = safeFileName(`${parts.join('')}.json`, 12);
      expect(name).toMatch(/^[^./\\\s][^/\\\n]* \(12\)\.json$/);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
    }),
    { seed: 1 }
  );
});

it('a name cannot turn the direction of writing to disguise its extension', () => {
  expect(safeFileName('Roof\u202efdp.html')).toBe('Roof-fdp.html');
});
