import type { WebSocket } from 'ws';
import type { CloseMode, OpenSocket, Socket } from '@/modbus/socket';
import type { BridgeCommand, BridgeReport } from '@/platform/socket.web';
import { parseCommand } from './commands';

/** Four times the widest scan. */
export const MAX_SOCKETS = 256;
const MAX_UNREAD_BYTES = 4 * 1024 * 1024;

/** Opens sockets for one page, and closes them all when the page goes. */
export function bridgePage(page: WebSocket, openSocket: OpenSocket): void {
  const sockets = new Map<number, Socket>();

  function report(message: BridgeReport): void {
    // A device that floods a page which has stopped reading would fill the memory.
    if (page.bufferedAmount > MAX_UNREAD_BYTES) page.terminate();
    else page.send(JSON.stringify(message));
  }

  function open({ id, host, port, timeoutMs }: Extract<BridgeCommand, { type: 'open' }>): void {
    if (sockets.has(id)) return;
    if (sockets.size >= MAX_SOCKETS) return report({ id, type: 'failure', reason: 'other' });
    const socket = openSocket({ host, port }, timeoutMs, {
      onOpen: () => report({ id, type: 'open' }),
      onData: (bytes) => report({ id, type: 'data', bytes: [...bytes] }),
      onFailure: (reason) => void close({ id, type: 'failure', reason }),
      onEnd: () => void close({ id, type: 'end' }),
    });
    sockets.set(id, socket);
  }

  async function close(lastReport: BridgeReport, mode?: CloseMode): Promise<void> {
    const socket = sockets.get(lastReport.id);
    if (!socket) return;
    sockets.delete(lastReport.id);
    await socket.close(mode);
    report(lastReport);
  }

  page.on('message', (message) => {
    const command = parseCommand(String(message));
    if (command?.type === 'open') open(command);
    if (command?.type === 'write')
      sockets.get(command.id)?.write(Uint8Array.from(command.bytes), command.mode);
    if (command?.type === 'close') void close({ id: command.id, type: 'closed' }, command.mode);
  });
  page.on('error', () => page.terminate());
  page.on('close', () => sockets.forEach((socket) => void socket.close()));
}
