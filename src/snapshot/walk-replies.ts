import type { Connected } from '@/discovery/identify/breaks';
import { faultOf, isGatewayRefusal } from '@/modbus/errors';
import type { ReadWords } from '@/modbus/tables';
import type { Block } from '@/points/decode';

/** What a walk that has just ended was given. It reads ahead, so many models need no request more. */
export class WalkReplies {
  /** The newest first, since a device that is waking up answers zeros before its values. */
  private readonly blocks: Block[] = [];
  private connectionId?: number;
  /** As in a session, trust in the identity lasts for one connection, up to a gateway's refusal. */
  private isTrusted = true;

  readonly record =
    (read: ReadWords, client: Connected): ReadWords =>
    async (start, count, table = 'holding', manner) => {
      try {
        const words = await read(start, count, table, manner);
        this.connectionId ??= client.connectionId;
        this.isTrusted &&= this.connectionId === client.connectionId;
        if (table === 'holding') this.blocks.unshift({ start, words });
        return words;
      } catch (error) {
        this.isTrusted &&= !isGatewayRefusal(faultOf(error));
        throw error;
      }
    };

  /** Null unless all the replies are of the device that the walk identified. */
  get trusted(): { blocks: readonly Block[]; connectionId: number } | null {
    const { blocks, connectionId } = this;
    return this.isTrusted && connectionId !== undefined ? { blocks, connectionId } : null;
  }
}
