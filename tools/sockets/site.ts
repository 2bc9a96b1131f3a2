// A simulated site in a network namespace. It has no way out, so no packet leaves.
import { spawnSync } from 'node:child_process';
import type { Endpoint } from '@/modbus/socket';
import type { PlannedDevice } from '../stand-in/planned-device';
import type { PoorLink } from '../stand-in/poor-link';
import { acrossLink, inNamespaceOf } from './delayed-link';
import { jsonLines, runChecked, scriptCommand, startServer } from './process';
import type { Command, Finished, Server } from './process';

/** Addresses lie in 127.0.0.0/8, or with a `link` in `FAR_SUBNET`. A port that is not named here is refused. */
export interface SitePlan {
  devices: PlannedDevice[];
  /** Hosts that drop every packet, except on their devices' ports. */
  silentHosts?: string[];
  silentPorts?: Endpoint[];
  losesFirstPacket?: string[];
  /** What lies between the site and the commands that are run. */
  link?: PoorLink;
}

export interface Site {
  /** Runs a command inside the namespace, and rejects unless it succeeds. */
  run(command: Command): Promise<Finished>;
  /** How many first packets have been dropped. */
  countLostPackets(): Promise<number>;
}

export const NEEDS_NAMESPACES = 'network namespaces need Linux, root, iproute2 and nftables';

export function canMakeSites(): boolean {
  const trial = 'ip link set lo up && nft add table ip site';
  return spawnSync('unshare', ['--net', 'sh', '-c', trial]).status === 0;
}

function firewall({ devices, silentHosts = [], silentPorts = [], ...plan }: SitePlan): string {
  const rule = (selector: string, members: string[], action: string): string[] =>
    members.length > 0
      ? [`add rule site input ${selector} { ${members.join(', ')} } ${action}`]
      : [];
  const pairs = (endpoints: Endpoint[]): string[] =>
    endpoints.map(({ host, port }) => `${host} . ${port}`);
  const loseOnce = 'ip daddr != @seen add @seen { ip daddr } counter name lost drop';
  return [
    'add table site',
    'add counter site lost',
    'add set site seen { type ipv4_addr; flags dynamic; }',
    'add chain site input { type filter hook input priority 0; }',
    ...rule('ip daddr', plan.losesFirstPacket ?? [], loseOnce),
    ...rule('ip daddr . tcp dport', pairs(devices), 'accept'),
    ...rule('ip daddr . tcp dport', pairs(silentPorts), 'drop'),
    ...rule('ip daddr', silentHosts, 'drop'),
  ].join('\n');
}

interface NftListing {
  nftables: { counter?: { packets: number } }[];
}

/** The namespace has no name: it goes, with its rules, when the devices' process ends. */
export async function withSite<T>(plan: SitePlan, work: (site: Site) => Promise<T>): Promise<T> {
  const server = await startServer([
    'unshare',
    '--net',
    ...scriptCommand('tools/sockets/site-server.ts'),
  ]);
  const run: Site['run'] = (command) => runChecked(inNamespaceOf(server, command));
  const countLostPackets = async (): Promise<number> => {
    const [listing] = jsonLines<NftListing>(await run(['nft', '--json', 'list counters']));
    return listing?.nftables.find(({ counter }) => counter)?.counter?.packets ?? 0;
  };
  const workFrom = async (namespace: Server): Promise<T> => {
    await server.ask(plan.devices);
    return work({
      run: (command) => runChecked(inNamespaceOf(namespace, command)),
      countLostPackets,
    });
  };
  try {
    // Until the process has answered, it may not have left this machine's own network.
    await server.ask([]);
    await run(['ip', 'link', 'set', 'lo', 'up']);
    await run(['nft', firewall(plan)]);
    return await (plan.link ? acrossLink(server, plan.link, workFrom) : workFrom(server));
  } finally {
    await server.stop();
  }
}
