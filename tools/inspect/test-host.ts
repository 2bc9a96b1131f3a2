import { once } from 'node:events';
import { connect } from 'node:net';
import type { OpenSocket } from '@/modbus/socket';
import { openNodeSocket } from '../sockets/node-socket';
import { StandInDevice } from '../stand-in/device';
import { serveOverTcp } from '../stand-in/tcp';
import { runInspect } from './run';

const LOOPBACK = '127.0.0.1';

/** By `host:port`. A silent port never opens, and any port that is not named is refused. */
export type Ports = Record<string, StandInDevice | 'silent'>;

export interface Outcome {
  status: number;
  stdout: string[];
  stderr: string[];
}

/** The local end of a connection: nothing listens on it, and nothing else can take it. */
async function holdClosedPort(): Promise<{ port: number; close(): Promise<void> }> {
  const served = await serveOverTcp(new StandInDevice({}));
  const socket = connect(served.port, LOOPBACK).on('error', () => {});
  await once(socket, 'connect');
  return {
    port: socket.localPort as number,
    close: () => {
      socket.destroy();
      return served.close();
    },
  };
}

/**
 * Runs a command line in this process over real TCP. Every address is sent on to a free port of
 * 127.0.0.1, so that port 502 needs no root and no other program's port is ever reached.
 */
export async function inspectOver(ports: Ports, ...args: string[]): Promise<Outcome> {
  const closed = await holdClosedPort();
  const served = new Map<string, typeof closed>();
  for (const [endpoint, device] of Object.entries(ports)) {
    if (device !== 'silent') served.set(endpoint, await serveOverTcp(device));
  }
  const openSocket: OpenSocket = ({ host, port }, timeoutMs, events) => {
    const endpoint = `${host}:${port}`;
    if (ports[endpoint] === 'silent') return { write: () => {}, close: async () => {} };
    const actual = { host: LOOPBACK, port: (served.get(endpoint) ?? closed).port };
    return openNodeSocket(actual, timeoutMs, events);
  };
  const [stdout, stderr]: [string[], string[]] = [[], []];
  try {
    const status = await runInspect(args, openSocket, {
      log: (text) => stdout.push(...text.split('\n')),
      error: (text) => stderr.push(...text.split('\n')),
    });
    return { status, stdout, stderr };
  } finally {
    await Promise.all([closed, ...served.values()].map((each) => each.close()));
  }
}

/** The lines that a command prints with `--json`. It must succeed and print no error. */
export async function jsonOver<Line>(ports: Ports, ...args: string[]): Promise<Line[]> {
  const { status, stdout, stderr } = await inspectOver(ports, ...args, '--json');
  if (status !== 0 || stderr.length > 0) throw new Error(`status ${status}: ${stderr.join('\n')}`);
  return stdout.map((line) => JSON.parse(line) as Line);
}
