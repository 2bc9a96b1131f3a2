import {
  answering,
  endRun,
  findAt,
  openDevices,
  phone,
  readRegister,
  serve,
  storedDevices,
  wait,
  withFreshServices,
  writeRegister,
} from '@testing/saving';
import { saveAllAsking, settled } from '@/hooks/connect/askAboutConflict';
import { t } from '@/i18n';
import { OtherDevice } from '@/session/errors';
import { currentSite, useSites } from '@/stores/sites.store';
import { ignoreCancelled } from '@/utils/async';
import { eastron, huawei, sungrowSh } from '@testing/maps';
import { finish, inverter, plainRegisters, range, SEEDED, TARGET } from '@testing/protocol';
import * as quirks from '@tools/stand-in/quirks';
import { seededRandom } from '@tools/stand-in/random';
import { loadStoredData } from '../app/lifecycle.service';
import { startSite, switchSite } from '../site/sites.service';
import { connect } from './connect.service';
import { refreshDevice } from './refresh.service';

const RUNS = 10;
const STEPS = 150;
/** Each device holds its own number here, which tells whose value was read. */
const TAG = 900;
const SETTING = 901;
const HOSTS = ['10.0.0.5', '10.0.0.6', '10.0.0.7'];
const PLACES = HOSTS.flatMap((host) => [1, 2, 126].map((unitId) => ({ host, unitId })));
const words = t.conflict;
/** These would be lies, since no device here ever changes its name. */
const NEVER_ANSWERED = [words.same, words.unknown.switchedOff, t.maps.dropMap];
const MOVES = /^Move /;

/** By serial number, or else by model. A nameless device is left out: nothing can tell it from another. */
const equipment = () =>
  Object.entries({
    A1: inverter({ SN: 'A1' }),
    A2: inverter({ SN: 'A2' }),
    Z1: inverter({ SN: 'Z1' }, { base: 0 }),
    S9: inverter({ Md: 'S9', SN: '' }),
    HV2100000001: huawei(),
    A2200000001: sungrowSh(),
    21000001: eastron(),
    Heater: plainRegisters(),
    Pump: plainRegisters(),
  }).map(([who, registers], tag) =>
    Object.assign(registers.set('holding', TAG, [tag, 0]), { who, tag })
  );

const whoIs = ({ serial, modelName }) => serial ?? modelName;
const addressOf = ({ host, port, unitId }) => `${host}:${port} ${unitId}`;

withFreshServices();

const tally = { right: 0, caught: 0, written: 0, moved: 0, replaced: 0, sites: 0 };

test.each(range(RUNS))(
  'run %i changes no saved device unasked, and mixes no two up',
  async (run) => {
    const random = seededRandom(SEEDED.seed + run);
    const pick = (items) => items[Math.floor(random() * items.length)];
    const devices = equipment();
    const written = [];
    const gateway = {
      answer: (exchange, next) => {
        const { who } = exchange.device.units[exchange.request.unitId] ?? {};
        if (exchange.request.values) written.push(who);
        const named = quirks.identifies({ vendor: 'Acme', product: who, revision: '1' });
        return ['Heater', 'Pump'].includes(who) ? named.answer(exchange, next) : next();
      },
    };
    const hosts = Object.fromEntries(HOSTS.map((host) => [host, serve({}, [gateway], host)]));
    PLACES.forEach(({ host, unitId }, index) => (hosts[host].units[unitId] = devices[index]));

    const wrong = [];
    let answers = [];
    let setting;
    const asUser = (work) =>
      answering(work, (labels) => {
        answers.push(pick([...labels.filter((label) => !NEVER_ANSWERED.includes(label)), '']));
        return answers.at(-1);
      });

    function swapUnits(a = pick(PLACES), b = pick(PLACES)) {
      const [from, to] = [hosts[a.host].units, hosts[b.host].units];
      [from[a.unitId], to[b.unitId]] = [to[b.unitId], from[a.unitId]];
    }
    const changeSite = () =>
      random() < 0.2 ? startSite() : switchSite(pick(useSites.getState().sites).id);

    async function read(device = pick(openDevices())) {
      const reading = device && (await readRegister(device.id, TAG));
      if (reading instanceof OtherDevice) tally.caught++;
      if (!reading?.words) return;
      const { who } = devices.find(({ tag }) => tag === reading.words[0]);
      if (who === whoIs(device.identity)) tally.right++;
      else if (whoIs(device.identity)) wrong.push(`${whoIs(device.identity)} shows ${who}`);
    }

    const steps = {
      read,
      readAll: async () => {
        for (const device of openDevices()) await read(device);
      },
      // The connection stays open and busy, and the swap has its 30 s to be seen.
      swapUnseen: async () => {
        const polled = pick(openDevices());
        await read(polled);
        swapUnits(polled?.connection);
        for (let polls = 0; polls < 7; polls++)
          await wait(4000).then(() => polled && readRegister(polled.id, TAG));
        await read(polled);
      },
      swapHosts: () => {
        const [a, b] = [pick(HOSTS), pick(HOSTS)];
        const [first, second] = [hosts[a].units, hosts[b].units];
        hosts[a] = serve(second, [gateway], a);
        hosts[b] = serve(first, [gateway], b);
      },
      outage: () => {
        const ways = [
          quirks.mute(),
          quirks.wakingUp('zeros'),
          quirks.wakingUp(4),
          quirks.wakingUp(11),
        ];
        HOSTS.forEach((host) => (hosts[host].quirks = [gateway]));
        if (random() < 0.5) hosts[pick(HOSTS)].quirks = [pick(ways), gateway];
      },
      connect: () => asUser(async () => settled(await connect({ ...TARGET, ...pick(PLACES) }, {}))),
      saveAll: async () => {
        const found = await findAt(...PLACES.filter(() => random() < 0.7));
        await asUser(() => saveAllAsking(found));
      },
      open: async () => {
        const device = pick(openDevices());
        if (device) await finish(refreshDevice(device.id, new AbortController().signal));
      },
      write: async () => {
        const device = pick(openDevices().filter(({ identity }) => whoIs(identity)));
        const reading = device && (await readRegister(device.id, SETTING));
        setting = reading?.words ? reading : setting;
        if (!device || !setting) return;
        const confirm = async () => (random() < 0.4 && swapUnits(), true);
        await writeRegister(device.id, setting, Math.floor(random() * 2), confirm);
        for (const who of written.splice(0)) {
          if (who === whoIs(device.identity)) tally.written++;
          else wrong.push(`a write to ${whoIs(device.identity)} reached ${who}`);
        }
        await wait(6000);
      },
      changeSite: async () => {
        if (random() < 0.6) return;
        const [before, count] = [currentSite().id, storedDevices().length];
        const connecting = connect({ ...TARGET, ...pick(PLACES), pauseMs: 50 }, {}).catch(
          ignoreCancelled
        );
        await finish(changeSite());
        await finish(connecting);
        if (currentSite().id === before) return;
        tally.sites++;
        if (
          storedDevices()
            .slice(count)
            .some(({ siteId }) => siteId !== before)
        )
          wrong.push('a Connect crossed sites');
      },
      restart: async () => {
        if (random() < 0.7) return;
        await endRun();
        await loadStoredData();
      },
    };

    for (const index of range(STEPS)) {
      const [name, step] = pick(Object.entries(steps));
      const before = storedDevices();
      answers = [];
      await step();
      await wait(1000);
      const after = new Map(storedDevices().map((row) => [row.id, row]));
      const blame = (row, what) => wrong.push(`step ${index}, ${name}: ${whoIs(row)} ${what}`);
      for (const row of before) {
        const now = after.get(row.id);
        const mayMove = answers.some((label) => MOVES.test(label));
        const hasMoved = now && addressOf(now) !== addressOf(row);
        if (!now) tally.replaced++;
        if (hasMoved) tally.moved++;
        if (
          !now &&
          !answers.some((label) => [words.replace, words.many.moveAndReplace].includes(label))
        )
          blame(row, 'was deleted');
        if (hasMoved && !mayMove) blame(row, 'was moved');
        if (now && whoIs(row) && whoIs(now) !== whoIs(row)) blame(row, `became ${whoIs(now)}`);
        if (now && (now.name !== row.name || now.siteId !== row.siteId)) blame(row, 'was changed');
      }
    }
    expect(wrong).toEqual([]);
    expect(phone.database.rows('damagedRows')).toEqual([]);
  }
);

test('the runs have met every kind of event', () => {
  expect(Object.entries(tally).filter(([, count]) => count < 5)).toEqual([]);
});
