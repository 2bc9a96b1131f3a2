import type { ModbusClient } from '@/modbus/client';
import { isOwnException, ModbusError } from '@/modbus/errors';
import { IDLE_RELEASE_MS } from '@/modbus/pool';
import type { Line } from '@/modbus/shared-bridge';
import type { ReadWords } from '@/modbus/tables';

const MAX_TRIES_BEFORE_WRITE = 3;
/** Behind a gateway a device can be swapped between two polls, with no failure to show it. */
const CHECK_AGAIN_MS = 20000;

/** What outlives a job. */
export interface Trust {
  /** The TCP connection on which the device was last identified. */
  connectionId: number | null;
  checkedAt: number;
  repliedAt: number;
}

/** Resolves to whether the device was identified, and throws if it is another. */
export type Check = (followsReply: boolean) => Promise<boolean>;

/** Carries a check's failure past the readers, which would take it for a refusal of their own read. */
export class CheckFailed extends Error {
  constructor(readonly reason: unknown) {
    super('check failed');
  }
}

/**
 * One job's access to one unit. A reply counts only if the device was identified on the same
 * connection or, where it closes after every reply, just before and just after.
 */
export class CheckedLink {
  private wasJustChecked = false;
  private closedAfterReply = false;

  constructor(
    private readonly client: ModbusClient,
    private readonly unitId: number,
    private readonly trust: Trust,
    private readonly checkIdentity: Check
  ) {}

  readonly read: ReadWords = (address, count, table = 'holding', manner) =>
    this.ask((client, unitId) => client.read(unitId, { table, address, count }, manner));

  get line(): Line {
    return this.client;
  }

  /** Makes one request that changes nothing on the device. */
  async ask<T>(request: (client: ModbusClient, unitId: number) => Promise<T>): Promise<T> {
    if (!this.wasJustChecked && !this.isTrusted) await this.check(false);
    const reply = await this.exchange(request);
    const repliedOn = this.client.connectionId;
    if (repliedOn !== this.trust.connectionId) await this.check(true);
    this.closedAfterReply = repliedOn !== this.client.connectionId;
    this.trust.repliedAt = Date.now();
    return reply;
  }

  /** Asks who answers now, and so whether the replies since the last check were this device's. */
  async confirm(): Promise<void> {
    await this.check(true);
  }

  /** Checks the device afresh and runs `reads`, until they end on a connection that a write may use. */
  async beforeWrite<T>(reads: () => Promise<T>): Promise<T> {
    this.trust.connectionId = null;
    for (let tries = 0; tries < MAX_TRIES_BEFORE_WRITE; tries++) {
      const closedBefore = this.closedAfterReply;
      const result = await reads();
      if (!this.closedAfterReply && this.isTrusted) return result;
      if (this.closedAfterReply && closedBefore) {
        // The last connection still looks open, since the device's FIN comes after its reply.
        await this.client.reopen();
        return result;
      }
    }
    throw new ModbusError({ kind: 'dropped' });
  }

  /** Sends on the open connection, with no check of its own: a write follows `beforeWrite` at once. */
  async exchange<T>(request: (client: ModbusClient, unitId: number) => Promise<T>): Promise<T> {
    this.wasJustChecked = false;
    try {
      return await request(this.client, this.unitId);
    } catch (error) {
      // Behind a gateway, a device can be swapped while the connection stays open.
      if (!isOwnException(error)) this.trust.connectionId = null;
      throw error;
    }
  }

  private get isTrusted(): boolean {
    const { connectionId, checkedAt, repliedAt } = this.trust;
    // Other units can keep a gateway's connection open while this one is swapped unseen.
    const isRecent =
      Date.now() - repliedAt <= IDLE_RELEASE_MS && Date.now() - checkedAt < CHECK_AGAIN_MS;
    return this.client.isOpen && this.client.connectionId === connectionId && isRecent;
  }

  private async check(followsReply: boolean): Promise<void> {
    this.trust.connectionId = null;
    const isIdentified = await this.checkIdentity(followsReply).catch((error: unknown) => {
      throw new CheckFailed(error);
    });
    if (isIdentified) this.trust.connectionId = this.client.connectionId;
    this.trust.checkedAt = this.trust.repliedAt = Date.now();
    this.wasJustChecked = true;
  }
}
