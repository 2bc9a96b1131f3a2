// A link that delays and loses packets, from a new network namespace to a site's. Neither has any
// other way out. VDE does the work in user space, so the kernel needs no netem.
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { PoorLink } from '../stand-in/poor-link';
import { runChecked, startServer, type Command, type Server } from './process';

// RFC 2544 sets 198.18.0.0/15 aside for benchmarks.
export const FAR_SUBNET = { start: '198.18.8.1', end: '198.18.8.254' };
const FAR_NETWORK = '198.18.8.0/24';
const PHONE = { tap: 'phone', address: '198.18.0.1', mac: '02:00:00:00:00:01' };
const SITE = { tap: 'site', address: '198.18.0.2', mac: '02:00:00:00:00:02' };
const START_UP = { attempts: 200, stepMs: 50 };

export function inNamespaceOf({ pid }: Server, command: Command): Command {
  return ['nsenter', '--target', String(pid), '--net', ...command];
}

/** ARP entries are fixed, so that every lost packet is one of TCP's. */
async function addTap(
  namespace: Server,
  own: typeof PHONE,
  other: typeof PHONE,
  route: string
): Promise<void> {
  const steps = [
    'link set lo up',
    `tuntap add ${own.tap} mode tap`,
    `link set ${own.tap} address ${own.mac} up`,
    `address add ${own.address}/30 dev ${own.tap}`,
    `neighbour add ${other.address} lladdr ${other.mac} dev ${own.tap}`,
    `route add ${route}`,
  ];
  await runChecked(inNamespaceOf(namespace, ['sh', '-ec', steps.map((s) => `ip ${s}`).join('\n')]));
}

async function untilExists(path: string): Promise<void> {
  for (let attempt = 0; !existsSync(path); attempt++) {
    if (attempt === START_UP.attempts) throw new Error(`${path} was never made`);
    await sleep(START_UP.stepMs);
  }
}

/** Runs `work` with the phone's namespace, from which `FAR_SUBNET` is `site`, across `link`. */
export async function acrossLink<T>(
  site: Server,
  { roundTripMs, jitterMs, loss }: PoorLink,
  work: (phone: Server) => Promise<T>
): Promise<T> {
  const folder = await mkdtemp(join(tmpdir(), 'link-'));
  const [hub, control] = [join(folder, 'hub'), join(folder, 'control')];
  const phone = await startServer(['unshare', '--net', 'cat']);
  const servers = [phone];
  try {
    // Until it has answered, it may not have left this machine's own network.
    await phone.ask(null);
    await addTap(phone, PHONE, SITE, `${FAR_NETWORK} via ${SITE.address}`);
    await addTap(site, SITE, PHONE, `local ${FAR_NETWORK} dev lo`);
    const plug: Command = ['vde_switch', '--hub', '--tap', PHONE.tap, '--sock', hub];
    servers.push(await startServer(inNamespaceOf(phone, plug)));
    await untilExists(join(hub, 'ctl'));
    const delay = `${roundTripMs / 2}+${jitterMs / 2}`;
    const faults = ['--nofifo', '-d', delay, '-l', String(100 * loss)];
    const wire: Command = [
      'wirefilter',
      '-v',
      `${hub}:tap://${SITE.tap}`,
      '-M',
      control,
      ...faults,
    ];
    servers.push(await startServer(inNamespaceOf(site, wire)));
    await untilExists(control);
    return await work(phone);
  } finally {
    for (const server of servers.reverse()) await server.stop();
    await rm(folder, { recursive: true, force: true });
  }
}
