// Runs inside a site's namespace: writes 0 as the link dies, then 80, and prints what is held in
// the end. With the argument `orderly`, every close is forced to be that.
import { execFileSync } from 'node:child_process';
import { ModbusClient } from '@/modbus/client';
import { faultOf } from '@/modbus/errors';
import type { OpenSocket } from '@/modbus/socket';
import { sleep } from '@/utils/async';
import { openNodeSocket } from '@tools/sockets/node-socket';

const [host = '', closeMode] = process.argv.slice(2);
const ADDRESS = 40072;

const output = (program: string, ...args: string[]): string =>
  execFileSync(program, args, { encoding: 'utf8' });

const openAlwaysOrderly: OpenSocket = (...request) => {
  const socket = openNodeSocket(...request);
  return { ...socket, close: () => socket.close('orderly') };
};

async function main(): Promise<void> {
  const client = new ModbusClient(closeMode === 'orderly' ? openAlwaysOrderly : openNodeSocket);
  await client.connect(host, 502, 300);
  const [, port] = /:(\d+) /.exec(output('ss', '-Htn', 'dst', host, 'dport', '502')) ?? [];

  // Only the first connection is cut, so that its resend cannot come before the second write.
  output('nft', `insert rule site input tcp sport ${port} drop`);
  const fault = await client.writeRegister(1, ADDRESS, 0).catch(faultOf);
  await client.connect(host, 502, 5000);
  await client.writeRegister(1, ADDRESS, 80);
  output('nft', 'flush chain site input');

  while (output('ss', '-Htn', 'state', 'fin-wait-1', 'sport', `${port}`)) await sleep(50);
  await sleep(200);
  const [held] = await client.readHolding(1, ADDRESS, 1);
  await client.close();
  console.log(JSON.stringify({ fault, held }));
}

void main();
