import { SITE_DEVICES, SITE_ROUTER } from '@/platform/preview.web';
import { StandInDevice, type Exchange, type Quirk } from '../stand-in/device';
import { StandInNetwork } from '../stand-in/network';
import { beforeEachRequest, refuseWhen, rtuBridge, slow, slowGateway } from '../stand-in/quirks';
import { SunSpecImage } from '../stand-in/sunspec-image';
import { battery } from './equipment/battery';
import { controller } from './equipment/controller';
import { hybrid } from './equipment/hybrid';
import { inverter, type Trouble } from './equipment/inverter';
import { meter } from './equipment/meter';
import type { Equipment } from './equipment/simulation';

export const METER_UNIT = 200;
const PARK_INVERTERS = 11;
export const WEAK_UNIT = 5;
export const TRIPPING_UNIT = 9;
const PARK_TROUBLES: Record<number, Trouble> = { [WEAK_UNIT]: 'weak', [TRIPPING_UNIT]: 'tripping' };
const PARK_METER_UNIT = 31;
const LATENCY_MS = 4;
const SLOW_REPLY_MS = 1500;

type DeviceName = keyof typeof SITE_DEVICES;

function writesReadOnlyPoint({ request, device }: Exchange): boolean {
  const image = device.units[request.unitId];
  if (!request.values || !(image instanceof SunSpecImage)) return false;
  const writable = image.models
    .flatMap(({ slots }) => slots)
    .filter(({ point }) => point.access === 'RW');
  const isWritable = (address: number): boolean =>
    writable.some(({ start, point }) => address >= start && address < start + point.size);
  return !request.values.every((_, offset) => isWritable(request.address + offset));
}

/** Values move when they are asked for, so an idle site runs no timer. */
function deviceOf(units: Record<number, Equipment>, ...quirks: Quirk[]): StandInDevice {
  const startedAt = performance.now();
  let previous = 0;
  const advance = (): void => {
    const seconds = (performance.now() - startedAt) / 1000;
    Object.values(units).forEach((unit) => unit.advance(seconds, seconds - previous));
    previous = seconds;
  };
  advance();
  return new StandInDevice(
    Object.fromEntries(Object.entries(units).map(([id, { registers }]) => [id, registers])),
    [...quirks, refuseWhen(writesReadOnlyPoint), beforeEachRequest(advance)]
  );
}

/** Inverters from unit 2 on, so that a scan meets the gateway itself, and a meter far behind them. */
function park(): Record<number, Equipment> {
  const units: Record<number, Equipment> = {
    [PARK_METER_UNIT]: meter(
      { Mn: 'Example Metering', Md: 'Panel 3P', SN: 'EP3-0061177', DA: PARK_METER_UNIT },
      -26_000
    ),
  };
  for (let DA = 2; DA < 2 + PARK_INVERTERS; DA++) {
    const SN = `SF5-${40210 + 37 * DA}`;
    units[DA] = inverter(
      { Mn: 'Sample Power', Md: 'Field 5', SN, Vr: '2.4', DA },
      5000,
      PARK_TROUBLES[DA]
    );
  }
  return units;
}

function createDevices(modbusSwitch: Quirk): Record<DeviceName, StandInDevice> {
  return {
    inverter: deviceOf({
      1: inverter({ Mn: 'Acme Solar', Md: 'Trio 10K', SN: 'AT10-204817', Vr: '3.14.2' }, 10_000),
      [METER_UNIT]: meter(
        { Mn: 'Acme Solar', Md: 'Grid Meter 63', SN: 'AM63-771204', DA: METER_UNIT },
        -4200
      ),
    }),
    meter: deviceOf({
      1: meter({ Mn: 'Example Metering', Md: 'Panel 3P', SN: 'EP3-0058213', Vr: '2.08' }, 2600),
    }),
    battery: deviceOf({
      1: battery({ Mn: 'Acme Storage', Md: 'Stack 10', SN: 'AS10-330962', Vr: '1.9.4' }),
    }),
    generic: deviceOf({ 1: controller() }),
    hybrid: deviceOf({ 1: hybrid() }),
    otherPort: deviceOf({
      1: inverter({ Mn: 'Sample Power', Md: 'Roof 8', SN: 'SR8-7E1A44', Vr: '4.18' }, 8000, 'hot'),
    }),
    otherUnit: deviceOf({
      1: controller(),
      126: inverter({ Mn: 'Example Energy', Md: 'Barn 15', SN: '3009416625', DA: 126 }, 15_000),
    }),
    slow: deviceOf(
      { 1: meter({ Mn: 'Example Metering', Md: 'Radio 3P', SN: 'ER3-0001947' }, 900) },
      slow(SLOW_REPLY_MS)
    ),
    switchedOff: deviceOf(
      { 1: inverter({ Mn: 'Acme Solar', Md: 'Trio 6K', SN: 'AT06-219530', Vr: '3.14.2' }, 6000) },
      modbusSwitch
    ),
    gateway: deviceOf(park(), slowGateway({ absentMs: 100 })),
    bridge: deviceOf(
      {
        1: meter({ Mn: 'Example Metering', Md: 'Rail 3P', SN: 'EL3-0007702' }, 1400),
        2: meter({ Mn: 'Example Metering', Md: 'Rail 3P', SN: 'EL3-0007719', DA: 2 }, 650),
      },
      rtuBridge()
    ),
  };
}

/** The simulated site behind the preview. */
export class Site {
  readonly network = new StandInNetwork();
  readonly devices = createDevices({ admit: () => (this.isOn ? 'accept' : 'refuse') });
  private isOn = false;

  /** `keepsHistory` records connects and requests for tests, and grows without bound. */
  constructor({ keepsHistory = false } = {}) {
    this.network.latencyMs = LATENCY_MS;
    this.network.keepsAttempts = keepsHistory;
    this.network.addHost(SITE_ROUTER);
    for (const [name, device] of Object.entries(this.devices)) {
      const { host, port } = SITE_DEVICES[name as DeviceName];
      device.keepsRequests = keepsHistory;
      this.network.add(host, port, device);
    }
  }

  /** Whether Modbus is on at the device that starts with it switched off. */
  get isModbusOn(): boolean {
    return this.isOn;
  }

  switchModbus(isOn: boolean): void {
    this.isOn = isOn;
    if (!isOn) this.devices.switchedOff.hangUpAll();
  }
}
