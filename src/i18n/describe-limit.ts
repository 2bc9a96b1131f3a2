import dayjs from 'dayjs';
import { wattsOf } from '@/limit/proof';
import type { PowerLimit } from '@/limit/record';
import { timeOfDay } from '@/utils/time';
import { t } from '.';
import { describePower } from './describe-writes';

const words = t.limit;

export const describePercent = (percent: number): string => `${percent}%`;

/** "at 11:52" today, and with its day otherwise. Without `now` it is for reading later. */
function describeMoment(at: number, now?: number): string {
  const day =
    now !== undefined && dayjs(at).isSame(now, 'day') ? null : dayjs(at).format('D MMM YYYY');
  return words.at(now === undefined ? timeOfDay(at) : dayjs(at).format('HH:mm'), day);
}

const describeLifetime = ({ seconds }: PowerLimit): string =>
  seconds > 0 ? words.timer(t.write.setpoint.duration(seconds)) : words.noTimer;

/** "Limit 70%", for a device's row. */
export const describeLimitBriefly = ({ stage, percent }: PowerLimit): string =>
  stage === 'set' ? words.brief(describePercent(percent)) : words.briefMaybe;

/** "Limit set to 70%". */
export const describeLimitTitle = ({ stage, percent }: PowerLimit): string =>
  (stage === 'set' ? words.setTo : words.maybe)(describePercent(percent));

/** "From this phone at 11:52 · no timer". */
export const describeLimitOrigin = (limit: PowerLimit, now: number): string =>
  words.origin(describeMoment(limit.setAt, now), describeLifetime(limit));

export function describeProof({ proof, stage, end }: PowerLimit): string {
  return words.proofs[stage === 'set' || end ? proof.kind : 'unconfirmed'](timeOfDay(proof.at));
}

export const describeLimitEnd = ({ end }: PowerLimit, now?: number): string =>
  end ? words.ends[end.kind](describeMoment(end.at, now)) : words.notRemoved;

/** A limit's whole story, for a report. */
export function describeLimit(limit: PowerLimit): string {
  const [percent, watts] = [describePercent(limit.percent), wattsOf(limit)];
  const amount = watts === null ? percent : `${percent} (${describePower(watts)})`;
  const ending = `${describeLifetime(limit)}; ${describeLimitEnd(limit)}`;
  return `${words.record(amount, describeMoment(limit.setAt), ending)}. ${describeProof(limit)}.`;
}
