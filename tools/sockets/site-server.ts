// Serves the devices named on each line of standard input, and ends with that input.
import { createInterface } from 'node:readline';
import { StandInDevice, type Quirk } from '../stand-in/device';
import * as quirkMakers from '../stand-in/quirks';
import { RegisterMap } from '../stand-in/registers';
import { commonModel, SunSpecImage } from '../stand-in/sunspec-image';
import { serveOverTcp } from '../stand-in/tcp';
import type { QuirkCall, SiteDevice } from './site';

const QUIRKS = { ...quirkMakers };

function quirkOf([name, ...args]: QuirkCall): Quirk {
  return (QUIRKS[name] as (...args: unknown[]) => Quirk)(...args);
}

function standInFor({
  host,
  unitId = 1,
  modelIds = [103],
  plainUnitIds = [],
  quirks = [],
}: SiteDevice): StandInDevice {
  const plain = plainUnitIds.map((id) => [id, new RegisterMap().set('holding', 40000, [1, 2])]);
  const inverter = new SunSpecImage([commonModel({ SN: host }), ...modelIds.map((id) => ({ id }))]);
  return new StandInDevice(
    { ...Object.fromEntries(plain), [unitId]: inverter },
    quirks.map(quirkOf)
  );
}

async function serve(): Promise<void> {
  for await (const line of createInterface(process.stdin)) {
    const devices = JSON.parse(line) as SiteDevice[];
    for (const device of devices) await serveOverTcp(standInFor(device), device.host, device.port);
    console.log(devices.length);
  }
  process.exit();
}

void serve();
