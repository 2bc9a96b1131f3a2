import { finish, inverter, siteWith, TARGET, withFakeTimers } from '@testing/protocol';
import { loadImageFiles, REFERENCE_DATA, registersOf } from '@tools/stand-in/image-files';
import * as quirks from '@tools/stand-in/quirks';
import { commonModel, SunSpecImage } from '@tools/stand-in/sunspec-image';
import { findingOf } from '@/discovery/identify/inspect';
import { allFeedsOf } from '@/overview/map-feeds';
import { OverviewReader } from '@/overview/reader';
import { DeviceSession } from '@/session/device-session';
import { factsFrom } from '@/session/facts';
import { readFound } from './read-found';

withFakeTimers();

const figuresOf = ({ parts }) =>
  parts.map(({ role, state, alarms, values }) => [
    role,
    state,
    alarms,
    Object.entries(values).map(([name, figure]) => [name, figure?.exact]),
  ]);

/** Reads a device that a scan has listed, and holds that against Connect and a plain reading. */
async function readAsConnectDoes(registers, { neighbours = [], oddities = [] } = {}) {
  const { pool, inspect, device } = siteWith(registers, oddities);
  const connected = await inspect();
  device.requests.length = 0;
  const listed = { target: TARGET, finding: findingOf(connected.fingerprint) };
  const read = await finish(readFound(pool, listed, undefined, neighbours));
  const requests = device.requests.length;

  const known = { connection: TARGET, ...factsFrom(read.finding) };
  const session = new DeviceSession(pool, () => known);
  const plain = await finish(
    new OverviewReader().read(allFeedsOf(known, []), (source) => session.read(source))
  );
  expect([read.finding.models, read.finding.partial]).toEqual([
    connected.models,
    connected.partial,
  ]);
  expect([figuresOf(read.overview), read.target]).toEqual([figuresOf(plain), TARGET]);
  return { ...read, requests };
}

const withMeter = () =>
  new SunSpecImage([
    commonModel(),
    ...[103, 120, 121, 122, 123].map((id) => ({ id })),
    { id: 203, values: { W: 70, W_SF: 0 } },
  ]);

test('the second inverter of a park takes fewer requests, and is read as the first', async () => {
  const first = await readAsConnectDoes(withMeter());
  const second = await readAsConnectDoes(withMeter(), { neighbours: [first] });
  expect(second.overview.parts.at(-1).values.power.exact).toBe('70');
  expect(second.requests).toBeLessThan(first.requests);
});

test.each([
  ['longer', withMeter(), inverter()],
  ['shorter', inverter(), withMeter()],
])('a map that is %s than its neighbour’s is listed as it is', async (_, own, other) => {
  await readAsConnectDoes(own, { neighbours: [await readAsConnectDoes(other)] });
});

test('a device that limits its reads is read in full', async () => {
  await readAsConnectDoes(withMeter(), { oddities: [quirks.shortReads(50)] });
});

const images = loadImageFiles();
if (images.length === 0) {
  console.warn(`Skipping the register images: there are none in ${REFERENCE_DATA}`);
} else {
  test.each(images)('$name is read as Connect reads it, also beside its twin', async (image) => {
    const first = await readAsConnectDoes(registersOf(image));
    await readAsConnectDoes(registersOf(image), { neighbours: [first] });
  });
}
