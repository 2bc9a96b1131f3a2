import { File, Paths } from 'expo-file-system';
import { saveFile } from './files';
import { savePdf } from './pdf';

const mockPrint = jest.fn();
jest.mock('../../node_modules/expo-print/build/ExponentPrint', () => ({
  printToFileAsync: (options) => mockPrint(options),
}));
jest.mock('./files', () => ({ saveFile: jest.fn(async () => 'saved') }));

test('a page is printed on A4 and saved byte for byte, and no copy stays behind', async () => {
  const bytes = Uint8Array.from([0x25, 0x50, 0x44, 0x46, 0xff, 0x00, 0xe2]);
  const printed = new File(Paths.cache, 'printed.pdf');
  printed.create();
  await printed.write(bytes);
  mockPrint.mockResolvedValue({ uri: printed.uri, numberOfPages: 1 });

  expect(await savePdf('Report', '<h1>Mill Lane</h1>')).toBe('saved');
  expect(mockPrint.mock.calls).toMatchObject([
    [{ html: '<h1>Mill Lane</h1>', width: 595, height: 842 }],
  ]);
  const [[{ name, text, encoding }]] = saveFile.mock.calls;
  expect([name, ...Buffer.from(text, encoding)]).toEqual(['Report.pdf', ...bytes]);
  expect(printed.exists).toBe(false);
});
