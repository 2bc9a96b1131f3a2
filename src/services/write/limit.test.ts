import {
  answering,
  connectTo,
  openDevices,
  readRegister,
  serve,
  wait,
  withFreshServices,
} from '@testing/saving';
import { deleteSiteAfterAsking } from '@/hooks/site/siteActions';
import { t } from '@/i18n';
import { canTime, limitTarget } from '@/limit/plans';
import { rangeSource } from '@/points/range-source';
import { limitsOf } from '@/stores/limits.store';
import { currentSite } from '@/stores/sites.store';
import {
  fronius,
  model123,
  model704,
  sun2000,
  sungrow,
  sunnyBoy,
} from '@testing/limited-inverters';
import { finish, inverter as otherInverter } from '@testing/protocol';
import * as quirks from '@tools/stand-in/quirks';
import { monitorOf } from '../device/monitors.service';
import { readOverview } from '../device/overview.service';
import { addSite, switchSite } from '../site/sites.service';
import { readLimitSetup } from './limit-reading.service';
import { removeLimit, setLimit, writeNotingLimit } from './limit.service';

withFreshServices();

const yes = async () => true;

async function open(inverter) {
  const device = serve(inverter.image, inverter.quirks);
  const { id } = await connectTo();
  const poll = () => finish(readOverview(id, new AbortController().signal).catch(() => {}));
  monitorOf(id).watch();
  await poll();
  return {
    id,
    device,
    poll,
    record: () => limitsOf(id).map(({ percent, stage, end }) => `${percent} ${end?.kind ?? stage}`),
    remove: () => finish(removeLimit(id, { confirm: yes, confirmRemoval: yes })),
    async limit(percent: number, seconds = 0) {
      const setup = await finish(readLimitSetup(id));
      await finish(
        setLimit(id, setup, limitTarget(setup.state, { percent, seconds }), { confirm: yes })
      );
    },
    async writeRaw(address: number, value: number) {
      const source = rangeSource({ table: 'holding', address, count: 1 }, 'uint16');
      const subject = {
        deviceId: id,
        source,
        reading: await readRegister(id, address),
        model: null,
      };
      await finish(writeNotingLimit(subject, String(value), { confirm: yes }));
    },
  };
}

describe('a limit that is written as raw registers', () => {
  test.each([
    ['model 123', model123],
    ['model 704', model704],
    ['a Sunny Boy', sunnyBoy],
    ['a Huawei', sun2000],
    ['a Sungrow', sungrow],
  ])('is this phone’s, and can be removed: %s', async (_, make) => {
    const inverter = make();
    const { percent, full, switch: onOff } = inverter.wiring;
    const { writeRaw, record, remove } = await open(inverter);
    if (onOff) await writeRaw(onOff.address, onOff.on);
    const found = inverter.held();
    await writeRaw(percent, full / 2);
    expect([record(), inverter.watts]).toEqual([['50 set'], 5000]);
    await remove();
    expect([record(), inverter.watts]).toEqual([['50 removed'], 8000]);
    expect(inverter.held()).toEqual(found);
  });

  test('is recorded at 0% too, which a Sunny Boy reads anyway', async () => {
    const inverter = sunnyBoy();
    const { writeRaw, record, remove } = await open(inverter);
    await writeRaw(inverter.wiring.percent, 0);
    expect([record(), inverter.watts]).toEqual([['0 set'], 0]);
    await remove();
    expect(inverter.watts).toBe(8000);
  });

  test('is not gone from a Fronius until its switch has been written', async () => {
    const inverter = fronius();
    const { limit, writeRaw, poll, record } = await open(inverter);
    await limit(70);
    await writeRaw(inverter.wiring.percent, 10000);
    await poll();
    expect([record(), inverter.watts]).toEqual([['70 removing'], 7000]);
    await writeRaw(inverter.wiring.switch.address, 1);
    expect([record(), inverter.watts]).toEqual([['70 removed'], 8000]);
  });
});

describe('a limit is not ended', () => {
  test('by the registers of a newcomer behind the open connection', async () => {
    const { limit, poll, record, device } = await open(model123());
    await limit(70);
    await poll();
    device.units[1] = model123().image;
    device.units[1].write(1, { SN: 'B2002' });
    await poll();
    expect(record()).toEqual(['70 set']);
  });

  test('by the zeros of an inverter that goes to sleep in mid-poll', async () => {
    const inverter = sun2000();
    const { limit, poll, record, device } = await open(inverter);
    await limit(70);
    await poll();
    device.quirks = [quirks.wakingUp('zeros', 40000), quirks.wakingUp('zeros', 30000, 30070)];
    await poll();
    expect(record()).toEqual(['70 set']);
  });
});

test('Remove also takes away what an earlier limit left when its timer ended it', async () => {
  const inverter = model123();
  const { limit, remove, record } = await open(inverter);
  await limit(70, 900);
  await wait(901000);
  await limit(60);
  await remove();
  expect([record(), inverter.held()]).toEqual([
    ['70 expired', '60 removed'],
    [10000, 0, 0],
  ]);
});

test('a proof lapses with the timer, though the registers do not show its end', async () => {
  const inverter = model123();
  const { id, limit, poll, device } = await open(inverter);
  await limit(70, 900);
  await poll();
  expect(limitsOf(id)[0].proof.kind).toBe('power-fell');
  device.quirks = [];
  inverter.image.write(103, { W: 3000 });
  await wait(900000);
  await poll();
  expect(limitsOf(id)[0].proof.kind).toBe('power-below');
});

test.each([
  [false, 'model 123', () => model123({ WMaxLimPct: 6000, WMaxLim_Ena: 1 })],
  [true, 'model 704', () => model704({ WMaxLimPct: 600, WMaxLimPctEna: 1 })],
])(
  'a timer is offered only where another’s lasting limit comes back: %s for %s',
  async (isOffered, _, make) => {
    const { id } = await open(make());
    expect(canTime((await finish(readLimitSetup(id))).state)).toBe(isOffered);
  }
);

test('replacing a limited device, or deleting its site, warns of the limit', async () => {
  await (await open(model123())).limit(70);
  const [site, warning] = [currentSite(), t.limit.outlives(['Acme S5'])];
  serve(otherInverter({ SN: 'B2002' }));
  expect((await connectTo()).questions[0].body).toContain(warning);

  await switchSite((await addSite('Barn')).value);
  expect(openDevices()).toEqual([]);
  const { questions } = await answering(() => deleteSiteAfterAsking(site));
  expect(questions[0].body).toContain(warning);
});
