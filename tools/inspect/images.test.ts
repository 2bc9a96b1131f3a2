import { StandInDevice } from '../stand-in/device';
import { loadImageFiles, REFERENCE_DATA, registersOf } from '../stand-in/image-files';
import { jsonOver } from './test-host';

const images = loadImageFiles();
const HOST = '127.0.8.10';

if (images.length === 0) {
  console.warn(`Skipping the register images: there are none in ${REFERENCE_DATA}`);
  it.skip('connect --values gives every expected value', () => {});
} else {
  it.each(images)('connect --values gives every expected value of $name', async (image) => {
    const ports = { [`${HOST}:502`]: new StandInDevice({ [image.unitId]: registersOf(image) }) };
    const [result] = await jsonOver(ports, 'connect', HOST, `--unit=${image.unitId}`, '--values');
    // Captures of real devices omit a few points, so further ones are allowed.
    expect(result).toMatchObject({ kind: 'sunspec', ...image.expected });
  });
}
