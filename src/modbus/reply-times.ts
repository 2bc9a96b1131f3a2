import { median } from '@/utils/median';

const KEPT = 9;
/** A register takes about this long at 2400 baud. */
export const REGISTER_MS = 9;
/** What a request, a reply's frame and the gaps between them take of a bus, in registers. */
const FRAME_REGISTERS = 10;

interface ReplyTime {
  ms: number;
  registers: number;
}

/** The most that a longer reply can take, if all of the shorter one's time was the serial line's. */
function stretched({ ms, registers }: ReplyTime, longer: number): number {
  const perRegister = Math.min(REGISTER_MS, ms / (registers + FRAME_REGISTERS));
  return ms + Math.max(0, longer - registers) * perRegister;
}

/** How long one endpoint has lately taken to answer. */
export class ReplyTimes {
  latest: ReplyTime = { ms: 0, registers: 0 };
  private recent: ReplyTime[] = [];

  get typicalMs(): number {
    return median(this.recent.map(({ ms }) => ms)) ?? this.latest.ms;
  }

  /** What a reply of the latest one's size can take. Its own time says nothing: it may be a stranger's. */
  get slowMs(): number {
    const { latest, typicalMs } = this;
    const earlier = this.recent.filter((each) => each !== latest);
    const gapOf = ({ registers }: ReplyTime): number => Math.abs(registers - latest.registers);
    const [nearest] = earlier.sort((a, b) => gapOf(a) - gapOf(b) || a.ms - b.ms);
    // One packet that Wi-Fi lost must not slow the next nine reads.
    const slowestMs = Math.min(Math.max(...earlier.map(({ ms }) => ms)), 2 * typicalMs);
    return Math.max(typicalMs, slowestMs, nearest ? stretched(nearest, latest.registers) : 0);
  }

  /** A reply that may be another client's says nothing of what is typical. */
  note(time: ReplyTime, isSurelyOwn: boolean): void {
    this.latest = time;
    if (isSurelyOwn) this.recent = [...this.recent, time].slice(-KEPT);
  }
}
