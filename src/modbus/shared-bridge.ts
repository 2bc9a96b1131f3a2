// A simple or RTU bridge hands a logger's replies to the app too. One with the function and size
// of ours passes for ours, and then a meter's energy shows as its power.
import type { Channel, ChannelSettings } from './channel';
import { isOwnException, ModbusError } from './errors';
import type { Reply } from './functions';
import { REGISTER_MS } from './reply-times';

/** One turn on the bus, in reply times: how far behind a stranger's reply ours can be. */
const TURN = 1.5;
/** Our request may wait behind this many of a logger's. */
const MOST_TURNS = 3;
const MOST_TRIES = 12;
const VOTES = 3;

export interface Link {
  channel: Channel;
  settings: ChannelSettings;
}

/** If the latest answer was a stranger's, ours follows before the bus is quiet for a turn. */
export async function listenForRival({ channel, settings }: Link): Promise<void> {
  const { otherClients } = channel;
  for (let turn = 0; turn < MOST_TURNS && channel.connection?.isOpen; turn++) {
    const { surplus } = otherClients;
    await otherClients.listen(TURN * channel.replyTimes.slowMs, settings.signal);
    if (otherClients.surplus === surplus) return;
  }
}

/** A reply that comes long after its request is a logger's, to a unit that ignored ours. */
function isPrompt({ replyTimes: { latest, typicalMs } }: Channel): boolean {
  return latest.ms <= MOST_TURNS * typicalMs + latest.registers * REGISTER_MS;
}

/** Sorts as the words do, the first of them counting most. */
const sortKeyOf = (reply: Reply): string =>
  reply.ok ? String.fromCharCode(...reply.value) : JSON.stringify(reply.problem);

/** Two that agree, or of a value that keeps moving, the middle of three. */
function elect(votes: readonly Reply[]): Reply | undefined {
  const [lowest, middle] = votes.map(sortKeyOf).sort();
  const isDecided = lowest === middle || votes.length === VOTES;
  return isDecided ? votes.find((vote) => sortKeyOf(vote) === middle) : undefined;
}

/** The reply to `ask`. Where another client is known, none that could be a stranger's counts alone. */
export async function ownReply(link: Link, ask: () => Promise<Reply>): Promise<Reply> {
  const { otherClients } = link.channel;
  const votes: Reply[] = [];
  let tardy = 0;
  for (let tries = 0; tries < MOST_TRIES; tries++) {
    const reply = await ask();
    if (!otherClients.isShared) return reply;
    await listenForRival(link);
    if (otherClients.isAnswerRivalled) continue;
    if (!otherClients.isAnswerContested) return reply;
    if (isPrompt(link.channel)) {
      const elected = elect([...votes, reply]);
      if (elected) return elected;
      votes.push(reply);
    } else {
      votes.length = 0;
      if (++tardy === VOTES) throw new ModbusError({ kind: 'timeout' });
    }
  }
  throw new ModbusError({ kind: 'bad-reply', reason: 'crowded' });
}

/** What a series of requests can learn of their endpoint's other clients. */
export interface Line {
  isShared(): boolean;
  listenForRival(): Promise<void>;
}

/**
 * Runs `reads`, and runs them again if they were the ones to meet another client first. That shows
 * only once our own reply follows the stranger's, so it costs a turn's wait after the last.
 */
export async function undisturbed<T>(
  line: Line,
  reads: () => Promise<T>,
  isSelfChecking: (result: T) => boolean = () => false
): Promise<T> {
  if (line.isShared()) return reads();
  const attempt = reads();
  const mayBeStrangers = await attempt.then(
    (result) => !isSelfChecking(result),
    (error: unknown) => isOwnException(error) || !(error instanceof ModbusError)
  );
  if (mayBeStrangers) await line.listenForRival();
  return line.isShared() ? reads() : attempt;
}
