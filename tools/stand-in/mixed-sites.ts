// Whole sites for a survey: one of every kind of host, and random ones.
import type { PlannedDevice, PlannedUnit, QuirkCall } from './planned-device';
import { seededRandom, shuffled } from './random';

type Unit = [unitId: number, make: PlannedUnit['make']];
type Host = Pick<PlannedDevice, 'quirks' | 'ignoresUnitId'> & { port?: number; units: Unit[] };

const SILENT: QuirkCall = ['silentUnit'];
/** A read of 125 registers at 38400 baud. */
const SERIAL_REPLY_MS = 75;

const row = (first: number, count: number, make: Unit[1]): Unit[] =>
  Array.from({ length: count }, (_, index) => [first + index, make]);

/** Spreads the hosts over a /24 whose first address is left to a router. */
function laidOut(hosts: Host[], network: string, seed: number): PlannedDevice[] {
  const addresses = shuffled([...Array(255).keys()].slice(2), seed).reverse();
  let power = 4000;
  return hosts.map(({ port = 502, units, ...rest }, index) => ({
    ...rest,
    host: `${network}.${addresses[index]}`,
    port,
    units: units.map(([unitId, make]) => ({ unitId, make, power: (power += 7) })),
  }));
}

/** Ten hosts with 25 devices. `network` is the first three numbers of an address. */
export function mixedSite(network: string, seed = 1): PlannedDevice[] {
  const hosts: Host[] = [
    {
      units: [...row(2, 12, 'inverter'), [31, 'meter']],
      quirks: [['slowGateway', { replyMs: SERIAL_REPLY_MS, absentMs: 100 }]],
    },
    {
      units: [
        [1, 'inverter'],
        [200, 'meter'],
      ],
    },
    { port: 1502, units: row(1, 2, 'inverter'), quirks: [SILENT] },
    { units: [[126, 'inverter']], quirks: [SILENT] },
    { port: 1502, units: [[71, 'inverter']], quirks: [SILENT] },
    { units: [[247, 'goodwe']], quirks: [SILENT] },
    { units: [[1, 'huawei']], quirks: [['deafAtFirst', 1500], SILENT] },
    { units: [[1, 'inverter']], quirks: [['slow', 1500]] },
    { units: row(1, 2, 'eastron'), quirks: [['rtuBridge', { replyMs: SERIAL_REPLY_MS }]] },
    { units: [[1, 'meter']], ignoresUnitId: true },
  ];
  return laidOut(hosts, network, seed);
}

/** Three to twelve hosts, each with its own port, units, makes, speed and way to treat an absent unit. */
export function randomSite(network: string, seed: number): PlannedDevice[] {
  const random = seededRandom(seed * 7919);
  const below = (limit: number): number => Math.floor(random() * limit);
  const pick = <T>(...choices: T[]): T => choices[below(choices.length)] as T;
  const anyMake = (): Unit[1] =>
    pick('inverter', 'inverter', 'meter', 'huawei', 'goodwe', 'eastron');

  const direct = (): Host => {
    const unitId = pick(1, 1, 1, 2, 3, 126, 71, 100, 247);
    const beside = pick<Unit[]>(
      [],
      [],
      [[unitId === 247 ? 1 : unitId + 1, 'inverter']],
      [[pick(200, 240), 'meter']]
    );
    const manner = pick<QuirkCall[]>(
      [],
      [],
      [['slow', 20 + below(1800)]],
      [['deafAtFirst', 500 + below(1500)]],
      [['oneClient', 'refuse'], ['slowSlot']]
    );
    const absence = pick<QuirkCall>(SILENT, SILENT, ['gateway', 0x0a], ['gateway', 0x0b]);
    return {
      port: pick(502, 502, 502, 1502, 6607),
      units: [[unitId, anyMake()], ...beside],
      quirks: [...manner, absence],
    };
  };
  const bus = (): Host => {
    const far = pick<Unit[]>([], [[20 + below(20), pick('meter', 'eastron')]]);
    const units = [...row(1 + below(3), 1 + below(10), anyMake()), ...far];
    const timing = { replyMs: 20 + below(150), absentMs: pick(100, 200, 500) };
    const quirk = pick<QuirkCall>(
      ['slowGateway', timing],
      ['slowGateway', { ...timing, refusal: 'silence' }],
      ['simpleBridge', timing],
      ['rtuBridge', { replyMs: timing.replyMs }]
    );
    return { port: quirk[0] === 'rtuBridge' ? pick(502, 8899) : 502, units, quirks: [quirk] };
  };
  const anyUnit = (): Host => ({
    units: [[1, anyMake()]],
    ignoresUnitId: true,
    quirks: [['slow', 1 + below(300)]],
  });
  const hosts = Array.from({ length: 3 + below(10) }, () =>
    pick(direct, direct, direct, bus, bus, anyUnit)()
  );
  return laidOut(hosts, network, seed);
}

/** Each unit's power, by `host:port/unit`. */
export function powersOf(site: readonly PlannedDevice[]): Record<string, string> {
  return Object.fromEntries(
    site.flatMap(({ host, port, units = [] }) =>
      units.map(({ unitId, power }) => [`${host}:${port}/${unitId}`, String(power)])
    )
  );
}
