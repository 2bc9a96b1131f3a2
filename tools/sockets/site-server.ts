// Serves the devices named on each line of standard input, and ends with that input.
import { createInterface } from 'node:readline';
import { standInFor, type PlannedDevice } from '../stand-in/planned-device';
import { serveOverTcp } from '../stand-in/tcp';

async function serve(): Promise<void> {
  for await (const line of createInterface(process.stdin)) {
    const devices = JSON.parse(line) as PlannedDevice[];
    for (const device of devices) await serveOverTcp(standInFor(device), device.host, device.port);
    console.log(devices.length);
  }
  process.exit();
}

void serve();
