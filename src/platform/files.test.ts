import { Directory, File, Paths } from 'expo-file-system';
import * as fc from 'fast-check';
import { Platform } from 'react-native';

import { pickFile, saveFile } from './files';
import { hidesDownloadFolder } from './folders';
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
    native.pickFileAsync = () => Promise.reject(failure(code));
    expect(await saveFile(list)).toBe('cancelled');
    expect(await pickFile()).toBeNull();
  }
);

it('a picker that fails does not pass for Cancel', async () => {
  native.pickFileAsync = jest.fn(() => Promise.reject(failure('ERR_PICKING_IN_PROGRESS')));
  await expect(pickFile()).rejects.toThrow('ERR_PICKING_IN_PROGRESS');
  expect(native.pickFileAsync).toHaveBeenCalledWith({ mimeTypes: ['*/*'], multipleFiles: false });
});

it.each([
  ['android', 29, false],
  ['android', 30, true],
  ['ios', '30', false],
])('on %s %s, the advice about the Download folder is %s', (system, version, isNeeded) => {
  jest.replaceProperty(Platform, 'OS', system);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  expect(hidesDownloadFolder()).toBe(isNeeded);
});

describe('an Android document', () => {
  const uri = 'content://downloads/document/msf%3A1234';
  const pickDocument = async (text) => {
    new File(uri).create({ intermediates: true });
    await new File(uri).write(text);
    native.pickFileAsync = async () => ({ uri });
    // As CopyMoveStrategy.kt does, which names a copy by the document's display name.
    const copy = jest
      .spyOn(native.FileSystemFile.prototype, 'copy')
      .mockImplementation((folder) => new File(folder, 'Wärme pumpe.csv').write(text));
    return { file: await pickFile(), copy };
  };

  it('goes by its name and not its ID, and leaves no copy behind', async () => {
    const { file } = await pickDocument('name');
    expect(file).toMatchObject({ name: 'Wärme pumpe.csv', size: 4 });
    expect(Buffer.from(await file.bytes()).toString()).toBe('name');
    expect(Paths.cache.list()).toEqual([]);
  });

  it('is not copied where it is too large to import', async () => {
    const { file, copy } = await pickDocument('x'.repeat(3_000_000));
    expect(file.size).toBe(3_000_000);
    expect(copy).not.toHaveBeenCalled();
  });
});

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
