import { launch, tap, waitToSee } from '@testing/app';
import { t } from '@/i18n';
import { familyOf } from '@/maps/families';
import { mapSource, wholeMapOf } from '@/maps/map-source';
import { exactValuesOf } from '@/points/exact-values';
import { sessionOf } from '@/services/device/session.service';
import { useDevices } from '@/stores/devices.store';
import { builtInDefinition } from '@/sunspec/catalog';
import { modelSource } from '@/sunspec/model-source';
import { act } from '@testing-library/react-native';
import { connect, install, SAVE_ALL, savedDevices, startScan } from '@testing/journeys';
import { finish } from '@testing/protocol';
import { loadImageFiles, registersOf } from '@tools/stand-in/image-files';
import { loadCaptures, registersOfCapture } from '@tools/stand-in/map-image';
import { silentUnit } from '@tools/stand-in/quirks';

const references = [
  ...loadImageFiles().map((image) => ({
    ...image,
    registers: registersOf(image),
    expected: { base: image.expected.base, models: image.expected.models },
  })),
  ...loadCaptures().map((capture) => {
    // The meter's capture lacks its holding registers, and so its wiring.
    const wiring = capture.family === 'eastron-sdm630' && { 10: '40400000' };
    return {
      ...capture,
      registers: registersOfCapture({ ...capture, holding: { ...wiring, ...capture.holding } }),
      expected: { map: capture.family, points: capture.expected },
    };
  }),
].map((reference, index) => ({ ...reference, host: `10.0.0.${101 + index}` }));

/** All that the app reads of the device that it has saved on this host. */
async function valuesAt(host: string) {
  const { id, listing } = useDevices
    .getState()
    .devices.find((each) => each.connection.host === host);
  const read = async (source) => exactValuesOf(await finish(sessionOf(id).read(source))).points;
  const models = [];
  for (const model of listing.models) {
    const definition = builtInDefinition(model.id);
    models.push({
      ...model,
      points: definition ? await read(modelSource(model, definition)) : null,
    });
  }
  const points = listing.map && (await read(mapSource(wholeMapOf(familyOf(listing.map)))));
  return { ...listing, models, points };
}

// Unit 0 is never asked behind a gateway, which the stand-in's 0B for other units would suggest.
const serve = ({ unitId, registers, host }) =>
  install({ [unitId]: registers }, unitId === 0 ? [silentUnit()] : [], { host });

async function expectExactValues({ name, host, expected }) {
  expect({ name, ...(await act(() => valuesAt(host))) }).toMatchObject({ name, ...expected });
}

if (references.length === 0) test.skip('real and generated devices (no reference data)', () => {});
else {
  test.each(references)('Connect saves $name, with every value exact', async (reference) => {
    serve(reference);
    await launch();
    await connect(reference.host, { unitId: reference.unitId });
    await waitToSee(reference.family ? t.maps.takeOff : t.device.models);
    await expectExactValues(reference);
  });

  test('Scan and Save all save them all, with every value exact', async () => {
    references.forEach(serve);
    await launch();
    await startScan(references[0].host, references.at(-1).host);
    await waitToSee(t.scan.states.done, 60000);
    await tap(SAVE_ALL);
    expect(savedDevices().map(({ host }) => host)).toEqual(references.map(({ host }) => host));
    for (const reference of references) await expectExactValues(reference);
  }, 180000);
}
