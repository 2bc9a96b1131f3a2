import { inverter } from '@testing/protocol';
import { deviceFromSnapshot } from '../preview/snapshot';
import { StandInDevice } from '../stand-in/device';
import { loadImageFiles, REFERENCE_DATA, registersOf, wordsOf } from '../stand-in/image-files';
import { inspectOver, jsonOver } from './test-host';

const HOST = '127.0.8.10';
const at = (device) => ({ [`${HOST}:502`]: device });
const snapshotOf = async (device, ...options) =>
  (await jsonOver(at(device), 'snapshot', HOST, ...options))[0];

it('prints JSON for people too, and leaves out who and where when told', async () => {
  const device = new StandInDevice({ 1: inverter() });
  const { stdout } = await inspectOver(at(device), 'snapshot', HOST);
  expect(JSON.parse(stdout.join('\n'))).toMatchObject({ host: HOST, serial: 'A1001' });
  expect(await snapshotOf(device, '--anonymous')).toMatchObject({ host: null, serial: null });
});

it('gives the traffic of a target that does not answer', async () => {
  expect(await jsonOver({}, 'snapshot', HOST)).toMatchObject([
    { kind: 'none', blocks: [], traffic: [{ outcome: { reason: 'refused' }, rating: 'failed' }] },
  ]);
});

it.each([
  ['{', 'JSON'],
  ['[]', 'expected object'],
  ['{"unitId": 1}', 'blocks'],
  ['{"unitId": 256, "blocks": []}', 'unitId'],
  ['{"unitId": 1, "blocks": [{"start": 0, "words": "12345"}]}', 'blocks[0].words'],
  ['{"snapshotVersion": 2, "unitId": 1, "blocks": []}', 'Another release'],
])('%s is not served, and the error names %s', (text, cause) => {
  expect(() => deviceFromSnapshot(text)).toThrow(cause);
});

const images = loadImageFiles();

if (images.length === 0) {
  console.warn(`Skipping the register images: there are none in ${REFERENCE_DATA}`);
  it.skip('a snapshot holds every word and value', () => {});
} else {
  const taken = new Map();
  beforeAll(async () => {
    for (const image of images) {
      const device = new StandInDevice({ [image.unitId]: registersOf(image) });
      const snapshot = await snapshotOf(device, `--unit=${image.unitId}`);
      taken.set(image, { snapshot, requests: device.requests.length });
    }
  }, 60000);

  it.each(images)(
    'a snapshot of $name holds every word and value, also served again',
    async (image) => {
      const { snapshot } = taken.get(image);
      const { base, models } = image.expected;
      const count = models.at(-1).address + 2 + models.at(-1).length - base;
      expect(snapshot).toMatchObject({ unitId: image.unitId, ...image.expected });
      expect(snapshot.blocks.map(({ start, words }) => [start, wordsOf(words)])).toEqual([
        [base, registersOf(image).get('holding', base, count)],
      ]);

      const { device, unitId } = deviceFromSnapshot(JSON.stringify(snapshot));
      const [served] = await jsonOver(at(device), 'connect', HOST, `--unit=${unitId}`, '--values');
      expect(served.models).toEqual(snapshot.models);
    }
  );

  it("all of them take at most half of the 838 requests of pysunspec2's full scans", () => {
    const total = [...taken.values()].reduce((sum, { requests }) => sum + requests, 0);
    expect(total).toBeLessThanOrEqual(419);
  });
}
