import * as quirks from '@tools/stand-in/quirks';
import { range } from './protocol';

/** Misbehaves on one request in five, now and then for a spell of several. */
export function misbehaving(random: () => number) {
  const junk = Buffer.from(range(300).map(() => random() * 256));
  const isLong = ({ request }) => request.count > 2;
  const ways = [
    quirks.mute(),
    quirks.slow(1500),
    quirks.slow(300),
    quirks.hangUpEvery(1),
    quirks.busyEvery(1),
    quirks.refuseWhen(() => true, 4),
    quirks.refuseWhen(isLong, 2),
    quirks.refuseWhen(({ request }) => request.count > 30, 3),
    quirks.lateReply(),
    quirks.doubleReply(),
    quirks.split(5),
    quirks.split(-1),
    quirks.strayBytes(junk),
    quirks.lateStrayBytes(junk),
    quirks.wrongLength(6),
    quirks.wrongUnit(0),
    quirks.zeroTransaction(),
    quirks.wrongCount(1),
    quirks.wrongCount(-1),
    quirks.flood(),
  ];
  let way = {};
  let spell = 0;
  return {
    answer: (exchange, next) => {
      if (spell-- <= 0) {
        way = random() < 0.2 ? ways[Math.floor(random() * ways.length)] : {};
        spell = random() < 0.05 ? 12 : 0;
      }
      return way.answer ? way.answer(exchange, next) : next();
    },
    deliver: (exchange, reply, next) =>
      way.deliver ? way.deliver(exchange, reply, next) : next(reply),
  };
}
