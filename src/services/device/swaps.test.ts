import { phone, resetPhone } from '@testing/phone';
import { builtInDefinition } from '@/sunspec/catalog';
import { modelSource } from '@/sunspec/model-source';
import { OtherDevice } from '@/session/errors';
import { seededRandom } from '@tools/stand-in/random';
import { finish, SEEDED, TARGET, valuesOf, withFakeTimers } from '@testing/protocol';
import { StandInDevice } from '@tools/stand-in/device';
import * as quirks from '@tools/stand-in/quirks';
import { commonModel, SunSpecImage } from '@tools/stand-in/sunspec-image';
import { loadStoredData } from '../app/lifecycle.service';
import { pool } from '../app/network.service';
import { saveEntitlement } from '../app/settings.service';
import { connect } from './connect.service';
import { readPoints } from './session.service';
import { writeValue } from '../write/write.service';

const POLLS = 2600;
const POLLS_FOR_EACH_WRITE = 12;

const wait = (ms: number) => finish(new Promise((resolve) => setTimeout(resolve, ms)));

/** Alike in all but their serial number, and their power, which tells whose value is shown. */
const twin = (serial: string, watts: number) =>
  new SunSpecImage([
    commonModel({ SN: serial }),
    { id: 103, values: { W: watts, W_SF: 0 } },
    { id: 123, values: { WMaxLimPct: 0, WMaxLimPct_SF: 0 } },
  ]);
const LIMIT = twin('', 0).slot(123, 'WMaxLimPct').start;

/** Now and then, one of `ways` takes over a request. */
function sometimes(random: () => number, ways) {
  let way = {};
  return {
    answer: (exchange, next) => {
      const share = exchange.request.values ? 0.3 : 0.04;
      way = random() < share ? ways[Math.floor(random() * ways.length)] : {};
      return way.answer ? way.answer(exchange, next) : next();
    },
    deliver: (exchange, reply, next) =>
      way.deliver ? way.deliver(exchange, reply, next) : next(reply),
  };
}

const SITES = {
  'two hosts': { isBus: false, quirks: () => [] },
  'two hosts that close after every reply': {
    isBus: false,
    quirks: () => [quirks.closesAfterReply()],
  },
  'a gateway that queues and answers 0B': {
    isBus: true,
    quirks: () => [quirks.slowGateway({ absentMs: 300 })],
  },
  'a simple bridge with a logger on it': {
    isBus: true,
    quirks: () => [
      quirks.simpleBridge({ logger: { unitId: 9, address: 40070, count: 52, everyMs: 700 } }),
    ],
  },
};

withFakeTimers();

// Together: over 10,000 polls and over 500 confirmed writes.
test.each(Object.entries(SITES))(
  'on %s, no value has the wrong name and every write matches its log row',
  async (name, site) => {
    await resetPhone();
    await loadStoredData();
    await saveEntitlement({ plus: true, purchaseId: '', unlockToken: '', verifiedAt: 0 });
    phone.network.keepsAttempts = false;
    const random = seededRandom(SEEDED.seed + name.length);
    Math.random = random;

    const images = [twin('GARAGE', 111), twin('BARN', 222)];
    const places = site.isBus
      ? [TARGET, { ...TARGET, unitId: 2 }]
      : [TARGET, { ...TARGET, host: '10.0.0.6' }];
    const hosts = new Map(
      places.map(({ host }) => [host, new StandInDevice({ 9: twin('LOGGED', 999) }, site.quirks())])
    );
    hosts.forEach((device, host) => phone.network.add(host, 502, device));
    const plugIn = (order) =>
      places.forEach(({ host, unitId }, index) => {
        if (order) hosts.get(host).units[unitId] = order[index];
        else delete hosts.get(host).units[unitId];
      });
    let order = images;
    plugIn(order);
    const saved = [];
    for (const place of places) saved.push((await finish(connect(place, {}))).device);

    const swapHosts = () => {
      plugIn((order = [order[1], order[0]]));
      hosts.forEach((device) => device.hangUpAll());
    };
    const arrived = [];
    const noteWrites = {
      answer: ({ request, device }, next) => {
        const image = device.units[request.unitId];
        if (request.values && image) arrived.push({ image, value: request.values[0] });
        return next();
      },
    };
    const ways = [
      quirks.mute(),
      quirks.slow(1500),
      quirks.hangUpEvery(1),
      quirks.busyEvery(1),
      quirks.lateReply(),
      quirks.doubleReply(),
      quirks.silentWrite(true),
      quirks.storesButRefuses(4),
      quirks.wakingUp('zeros'),
      quirks.wakingUp(4),
      quirks.wakingUp(0x0b),
      // The swap falls between two requests of one poll or one write.
      ...(name === 'two hosts' ? [quirks.refuseWhen(() => !swapHosts(), 'silence')] : []),
    ];
    hosts.forEach((device) => {
      device.keepsRequests = false;
      device.quirks = [noteWrites, sometimes(random, ways), ...device.quirks];
    });

    const sourceOf = (index) => {
      const model = saved[0].listing.models[index];
      return modelSource(model, builtInDefinition(model.id));
    };
    const [power, controls] = [sourceOf(1), sourceOf(2)];
    const limitRow = (await finish(readPoints(saved[0].id, controls))).find(
      ({ slot }) => slot.start === LIMIT
    );
    const tally = { right: 0, caught: 0, swaps: 0, confirmed: 0, outcomes: new Set() };
    const wrong = [];

    async function poll(index: number) {
      const outcome = await finish(readPoints(saved[index].id, power).catch((error) => error));
      if (outcome instanceof OtherDevice) tally.caught++;
      if (outcome instanceof Error) return;
      const { W } = valuesOf(outcome);
      if (W === ['111', '222'][index]) tally.right++;
      else if (W !== '(unreadable)') wrong.push(`${saved[index].identity.serial} shows ${W} W`);
    }

    /** Devices on a bus are unplugged for a while, and the gateway's connection stays open. */
    async function swap() {
      tally.swaps++;
      if (!site.isBus) return swapHosts();
      plugIn(null);
      const polled = random() < 0.5 ? [0, 1] : [0];
      for (const endsAt = Date.now() + 6000; Date.now() < endsAt; await wait(500)) {
        for (const index of polled) await poll(index);
      }
      plugIn((order = [order[1], order[0]]));
    }

    async function write(index: number, value: number) {
      const held = () => images[index].get('holding', LIMIT)[0];
      const [before, earlierWrites] = [held(), arrived.length];
      const confirm = async ({ steps: [{ reading: current }] }) => {
        tally.confirmed++;
        const shown = current.value.kind === 'present' ? Number(current.value.exact) : before;
        if (shown !== before) wrong.push(`confirms ${shown} while the device holds ${before}`);
        if (!site.isBus && random() < 0.1) swapHosts();
        if (random() < 0.05) phone.network.outageAtNextWrite(2000);
        await new Promise((resolve) => setTimeout(resolve, random() * 8000));
        return true;
      };
      const subject = {
        deviceId: saved[index].id,
        source: controls,
        reading: limitRow,
        model: null,
      };
      const { entry } = await finish(writeValue(subject, String(value), { confirm }));
      const sent = arrived.slice(earlierWrites);
      const outcome = entry?.outcome ?? 'not-sent';
      tally.outcomes.add(outcome);
      const fits = {
        stored: held() === value,
        'stored-unacknowledged': held() === value,
        refused: held() === before,
        'not-sent': sent.length === 0,
        unknown: true,
      }[outcome];
      const isOwn = sent.length <= 1 && sent.every(({ image }) => image === images[index]);
      if (!fits || !isOwn) wrong.push(`write of ${value} is logged as ${outcome}`);
    }

    for (let tick = 1; tick <= POLLS; tick++) {
      const writesSoFar = arrived.length;
      if (random() < (order[0] === images[0] ? 0.01 : 0.1)) await swap();
      if (random() < 0.03) hosts.forEach((device) => device.hangUpAll());
      await poll(tick % 2);
      await wait(random() < 0.02 ? 6000 : 500);
      if (arrived.length > writesSoFar) wrong.push('a write landed after its result');
      if (tick % POLLS_FOR_EACH_WRITE === 0) await write(Math.floor(random() * 2), tick);
    }
    await finish(pool.releaseAll());

    expect(wrong).toEqual([]);
    expect(phone.database.rows('writeLog')).toHaveLength(tally.confirmed);
    expect(tally.confirmed).toBeGreaterThan(125);
    expect(tally.right).toBeGreaterThan(POLLS / 2);
    expect(Math.min(tally.swaps, tally.caught)).toBeGreaterThan(20);
    expect([...tally.outcomes]).toEqual(
      expect.arrayContaining(['stored', 'stored-unacknowledged', 'not-sent', 'unknown'])
    );
  },
  120000
);
