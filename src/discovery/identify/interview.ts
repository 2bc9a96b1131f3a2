import {
  EXCEPTION,
  faultOf,
  isDenial,
  isException,
  isGatewayRefusal,
  isOwnException,
  ModbusError,
  type Fault,
} from '@/modbus/errors';
import { AS_PROBE, type Manner } from '@/modbus/manner';
import { readAs, type ReadWords } from '@/modbus/tables';
import type { Evidence } from './fingerprint';
import { mayBeTheAddress } from './probe';

export const TO_IDENTIFY: Manner = { purpose: 'identify' };

/**
 * How often in all a question is put. A lost reply, a busy spell or an inverter that is waking up
 * must not pass for a no. Silence costs a timeout each time, so it gets fewer tries.
 */
function triesAfter(fault: Fault): number {
  if (fault.kind !== 'exception') return 2;
  const isPassing = isException(fault, EXCEPTION.busy, EXCEPTION.deviceFailure);
  return isPassing || isGatewayRefusal(fault) ? 3 : 1;
}

interface Question {
  reply?: Promise<number[]>;
  tries: number;
  /** Set while it has no definite answer. */
  fault?: Fault;
}

/** The requests of one search. Each is sent once, though two families of one maker make it. */
class Questions {
  private readonly asked = new Map<string, Question>();
  hasAnswer = false;

  constructor(private readonly ask: ReadWords) {}

  readonly read: ReadWords = (address, count, table = 'holding', manner) => {
    const key = `${table} ${address} ${count}`;
    const question = this.asked.get(key) ?? { tries: 0 };
    this.asked.set(key, question);
    return (question.reply ??= this.note(question, this.ask(address, count, table, manner)));
  };

  get areAllAnswered(): boolean {
    return [...this.asked.values()].every(({ fault }) => !fault);
  }

  /** Lets what has no definite answer be asked again, where the unit has answered anything else. */
  reopen(): boolean {
    if (!this.hasAnswer) return false;
    const open = [...this.asked.values()].filter(
      ({ reply, tries, fault }) => reply && fault && tries < triesAfter(fault)
    );
    open.forEach((question) => (question.reply = undefined));
    return open.length > 0;
  }

  private async note(question: Question, reply: Promise<number[]>): Promise<number[]> {
    question.tries++;
    question.fault = undefined;
    try {
      const words = await reply;
      this.hasAnswer = true;
      return words;
    } catch (error) {
      const fault = faultOf(error);
      this.hasAnswer ||= isOwnException(error);
      if (triesAfter(fault) > 1) question.fault = fault;
      throw error;
    }
  }
}

/** Looks for one thing, such as the marker at one base. Null where it is not there. */
export type Test<T> = (read: ReadWords) => Promise<T | null>;

/** One `identify`'s questions to a unit, and what its replies have shown so far. */
export class Interview {
  private readonly faults: Fault[] = [];
  private readonly addresses: number[] = [];
  /** An exception from the device itself proves Modbus, as any valid reply does. */
  hasAnswered = false;
  gaveData = false;

  constructor(private readonly source: ReadWords) {}

  readonly read: ReadWords = async (...request) => {
    this.addresses.push(request[0]);
    try {
      const words = await readAs(this.source, TO_IDENTIFY)(...request);
      this.hasAnswered = true;
      this.gaveData ||= words.some((word) => word !== 0);
      return words;
    } catch (error) {
      this.faults.push(faultOf(error));
      this.hasAnswered ||= isOwnException(error);
      throw error;
    }
  };

  /** For a guess, which most devices turn down. */
  readonly probe = readAs(this.read, AS_PROBE);

  /** Why nothing has answered. A gateway's refusal says the most. */
  get failure(): ModbusError {
    const { faults } = this;
    return new ModbusError(faults.find(isGatewayRefusal) ?? faults[0] ?? { kind: 'timeout' });
  }

  timesAskedAt(address: number): number {
    return this.addresses.filter((each) => each === address).length;
  }

  /** What the first of `tests` finds. */
  async search<T>(tests: readonly Test<T>[], asksAgain = true): Promise<Evidence<T>> {
    const questions = new Questions(this.probe);
    const reopen = (): boolean => asksAgain && questions.reopen();
    const run = (test: Test<T>): Promise<T | null> =>
      test(questions.read).catch((error: unknown) => {
        if (this.endsSearch(faultOf(error))) throw error;
        return null;
      });
    try {
      do {
        for (const test of tests) {
          let found = await run(test);
          // A lost reply must not cost a device its serial number, or let an SDM120 pass for an SDM630.
          while (found !== null && reopen()) found = await run(test);
          if (found !== null) return { found };
        }
      } while (reopen());
    } catch (error) {
      if (isDenial(faultOf(error))) throw error;
      if (!this.hasAnswered) throw this.failure;
      // The network's silence is not the device's.
      return 'unasked';
    }
    return questions.areAllAnswered ? 'absent' : 'silent';
  }

  /** A hang-up does not, since some devices turn down an address that way. */
  private endsSearch(fault: Fault): boolean {
    const isForeign = fault.kind === 'bad-reply' && !mayBeTheAddress(fault) && !this.hasAnswered;
    return isForeign || fault.kind === 'connect';
  }
}
