import { sleep } from '@/utils/async';
import type { RequestOptions } from './channel';
import { EXCEPTION, faultOf, isDenial, isException, ModbusError, type Fault } from './errors';
import type { Sent } from './framing';
import { functionOf, type Reply } from './functions';
import type { Answer } from './replies';
import type { Request } from './requests';
import { ownReply, type Link } from './shared-bridge';
import { LATE_REPLY_MS, QUEUED_REPLY_MS } from './unanswered';

/** The waits before each repeat of a read that met a closed connection or a busy device. */
const REPEAT_DELAYS_MS = [50, 200, 500];
/** This many copies of one read, each met by an older reply, point to a queue. */
const BACKLOG = 3;
/** Slower than poor Wi-Fi alone makes a reply. */
const SLOW_REPLY_MS = 700;

interface Call extends Link {
  options: RequestOptions;
}

type SentAnswer = Answer & { sent: Sent };

function valueOf(reply: Reply): number[] {
  if (!reply.ok) throw new ModbusError(reply.problem);
  return reply.value;
}

/** Sends once, and opens nothing: a new connection may lead to a device that nobody has checked. */
export async function sendWrite(
  { channel, settings, options }: Call,
  request: Request
): Promise<number[]> {
  await channel.waitForTurn(settings, options);
  const { connection } = channel;
  if (!connection?.isOpen) throw new ModbusError({ kind: 'connect', reason: 'closed' });
  return valueOf((await channel.exchange(connection, request, settings, options)).reply);
}

export async function sendRead(call: Call, request: Request): Promise<number[]> {
  return valueOf(await ownReply(call, () => freshReply(call, request)));
}

/**
 * A reply that may be an abandoned request's is not used, and the read is sent again. Each such
 * reply accounts for one abandoned request, so the first that is left over is this read's own.
 */
async function freshReply(call: Call, request: Request): Promise<Reply> {
  const { unanswered } = call.channel;
  const startedAt = Date.now();
  let answer = await sendAndRepeat(call, request);
  if (!answer.isAmbiguous) return answer.reply;

  const doubted: Sent[] = [];
  let watchMs = QUEUED_REPLY_MS;
  try {
    if (answer.reply.ok && unanswered.hasUnit(request.unitId)) await drain(call, answer.sent);
    else doubted.push(answer.sent);
    while ((answer = await sendAndRepeat(call, request)).isAmbiguous) doubted.push(answer.sent);
    // The other copies may have no reply due, and watching them makes each such read go out twice.
    watchMs = Math.max(2 * (Date.now() - startedAt), call.channel.lateReplyMs);
  } finally {
    doubted.forEach((sent) => unanswered.add(sent, watchMs));
  }
  // All refusals look alike, so the copies of each would put the next in doubt, without end.
  const isSlowRefusal =
    !answer.reply.ok && Date.now() - startedAt > SLOW_REPLY_MS * (doubted.length + 1);
  if (doubted.length >= (isSlowRefusal ? 1 : BACKLOG)) {
    await waitOutBacklog(call, request, doubted.length, startedAt);
    if (isSlowRefusal) unanswered.forgetUnit(request.unitId);
  }
  return answer.reply;
}

/** A bridge with a queue still owes a reply to each copy, and the next read would time out behind them. */
async function waitOutBacklog(
  { channel, settings }: Call,
  { unitId }: Request,
  copies: number,
  startedAt: number
): Promise<void> {
  const paceMs = (Date.now() - startedAt) / copies;
  for (let left = copies; left > 0 && channel.unanswered.hasUnit(unitId); left--) {
    const waitedFrom = Date.now();
    await sleep(paceMs, settings.signal);
    if ((channel.connection?.lastHeardAt ?? 0) <= waitedFrom) return;
  }
}

/**
 * Spares a slow device a repeat for each abandoned request. A unit answers in order, so once it has
 * answered a read of another size, no earlier reply is due.
 */
async function drain(call: Call, sent: Sent): Promise<void> {
  const { unanswered } = call.channel;
  const { request } = sent;
  unanswered.add(sent, LATE_REPLY_MS);
  if (!('count' in request) || request.count === 1) return;
  try {
    const shorter = await sendAndRepeat(
      { ...call, options: { ...call.options, onLateReply: undefined } },
      { ...request, count: request.count - 1 }
    );
    if (shorter.isAmbiguous) unanswered.add(shorter.sent, LATE_REPLY_MS);
  } catch (error) {
    // Some devices ignore a read that ends inside a point.
    if (faultOf(error).kind === 'connect') throw error;
  }
}

async function sendAndRepeat(
  { channel, settings, options }: Call,
  request: Request
): Promise<SentAnswer> {
  let connection = await channel.open(settings);
  for (let repeat = 0; ; repeat++) {
    try {
      await channel.waitForTurn(settings, options);
      const answer = await channel.exchange(connection, request, settings, options);
      const { reply, isAmbiguous } = answer;
      if (reply.ok || isAmbiguous || !isWorthRepeating(request, reply.problem)) return answer;
      throw new ModbusError(reply.problem);
    } catch (error) {
      const delayMs = REPEAT_DELAYS_MS[repeat];
      if (delayMs === undefined || !isWorthRepeating(request, faultOf(error))) throw error;
      const turnedAway = !connection.hasAnswered && channel.closedJustNow;
      await (turnedAway ? channel.waitForSlot(settings.signal) : sleep(delayMs, settings.signal));
      connection = await channel.open(settings).catch((reconnectError: unknown) => {
        throw isDenial(faultOf(reconnectError)) ? reconnectError : error;
      });
    }
  }
}

function isWorthRepeating(request: Request, fault: Fault): boolean {
  if (fault.kind === 'dropped') return functionOf(request).kind === 'read';
  return isException(fault, EXCEPTION.busy);
}
