import { mkdtempSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { emitKeypressEvents, type Key } from 'node:readline';
import { parseArgs } from 'node:util';
import { parseQuantity } from '@/discovery/input';
import { previewNotice, SITE_DEVICES } from '@/platform/preview.web';
import { harmless } from '../inspect/output';
import { openNodeSocket } from '../sockets/node-socket';
import { BUILD_FOLDER, buildPreview } from './build';
import { routeSockets } from './routing';
import { servePreview } from './server';
import { METER_UNIT, Site } from './site';
import { deviceFromSnapshot, SNAPSHOT_ENDPOINT } from './snapshot';

// The browser stores data by origin, so a fixed port keeps it from one run to the next.
const DEFAULT_PORT = 8502;

const USAGE = `Usage: npm start -- [--port N] [--allow-other-hosts] [--snapshot FILE]
  --port N             Serve on this port (${DEFAULT_PORT}). Each port has its own stored data.
  --allow-other-hosts  Let the app reach real devices beyond 127.0.0.0/8.
  --snapshot FILE      Serve a device's snapshot at ${SNAPSHOT_ENDPOINT.host}.`;

const OPTIONS = {
  port: { type: 'string', default: String(DEFAULT_PORT) },
  'allow-other-hosts': { type: 'boolean', default: false },
  snapshot: { type: 'string' },
  help: { type: 'boolean', short: 'h', default: false },
} as const;

function quit(message: string, exitCode = 1): never {
  console.error(message);
  process.exit(exitCode);
}

interface Options {
  port: number;
  allowsOtherHosts: boolean;
  snapshotFile?: string;
  wantsHelp: boolean;
}

function readOptions(): Options {
  try {
    const { values } = parseArgs({ options: OPTIONS });
    const port = parseQuantity('port', values.port);
    if (!port.ok) throw new Error('--port takes a number from 1 to 65535.');
    const { help, 'allow-other-hosts': allowsOtherHosts } = values;
    return { port: port.value, allowsOtherHosts, snapshotFile: values.snapshot, wantsHelp: help };
  } catch (error) {
    quit(`${(error as Error).message}\n${USAGE}`, 2);
  }
}

/** Adds the file's device to the site, and gives the text that says where it is. */
function serveSnapshot(site: Site, file: string): string {
  const { host, port } = SNAPSHOT_ENDPOINT;
  try {
    // npm runs scripts in the project's root, wherever the command was typed.
    const text = readFileSync(resolve(process.env.INIT_CWD ?? '', file), 'utf8');
    const { device, unitId, mapFile } = deviceFromSnapshot(text);
    device.keepsRequests = false;
    site.network.add(host, port, device);
    const where = `The snapshot is at ${host}, on unit ${unitId}.`;
    if (mapFile === null) return where;
    const path = join(mkdtempSync(join(tmpdir(), 'snapshot-')), 'Named values.csv');
    writeFileSync(path, mapFile);
    return `${where}\nFor its named values, import this map in Settings: ${path}`;
  } catch (error) {
    quit(
      harmless([
        `${file} cannot be served as a snapshot.`,
        ...(error as Error).message.split('\n'),
      ]),
      2
    );
  }
}

function printWelcome(url: string, allowsOtherHosts: boolean): void {
  const lines = [
    `\nModbus Inspector is at ${url}\n`,
    'The site on 192.0.2.0/24 is simulated. Scan it, or connect to:',
    ...previewNotice.hosts.map(({ address, label }) => `  ${address.padEnd(17)}${label}`),
    `${SITE_DEVICES.inverter.host} also has a meter on unit ${METER_UNIT}.\n`,
    allowsOtherHosts
      ? 'Every other address is real: reads and writes reach the equipment on your network.'
      : '127.0.0.0/8 is real TCP. Other hosts need --allow-other-hosts.',
  ];
  console.log(lines.join('\n'));
}

function listenForKeys(site: Site): void {
  const { host } = SITE_DEVICES.switchedOff;
  console.log(`Press m to switch Modbus on or off at ${host}, and q to quit.`);
  emitKeypressEvents(process.stdin);
  process.stdin.setRawMode(true).on('keypress', (_: string, { name, ctrl }: Key) => {
    if (name === 'q' || (ctrl && name === 'c')) process.exit();
    if (name !== 'm') return;
    site.switchModbus(!site.isModbusOn);
    console.log(`Modbus is now ${site.isModbusOn ? 'on' : 'off'} at ${host}.`);
  });
}

async function run(): Promise<void> {
  const { port, allowsOtherHosts, snapshotFile, wantsHelp } = readOptions();
  if (wantsHelp) return console.log(USAGE);

  const site = new Site();
  const snapshotLine = snapshotFile === undefined ? null : serveSnapshot(site, snapshotFile);
  const openSocket = routeSockets({
    site: site.network.openSocket,
    tcp: openNodeSocket,
    allowsOtherHosts,
    onFirstBlocked: (host) =>
      console.log(
        `${host} stays silent: the preview reaches only its own site and 127.0.0.0/8.\n` +
          'For real devices, start it with: npm start -- --allow-other-hosts'
      ),
  });

  // The port comes first, so that a second start fails at once and leaves the first one's build.
  const { url } = await servePreview({ folder: BUILD_FOLDER, port, openSocket }).catch(
    ({ code, message }: NodeJS.ErrnoException) =>
      quit(
        `Port ${port} ${code === 'EADDRINUSE' ? 'is taken' : `cannot be used (${message})`}. ` +
          'Free it, or choose another with: npm start -- --port N'
      )
  );

  console.log('Building the app for the browser. The first build can take a minute.');
  try {
    buildPreview(BUILD_FOLDER);
  } catch {
    quit('The web build failed; its errors are above.');
  }

  printWelcome(url, allowsOtherHosts);
  if (snapshotLine) console.log(snapshotLine);
  if (process.stdin.isTTY) listenForKeys(site);
}

void run();
