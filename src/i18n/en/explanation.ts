import type { Check, CheckReport, FoundDevice } from '@/discovery/checks/checks';
import { identityIn, type Finding } from '@/discovery/identify/inspect';
import { isGatewayRefusal, type Fault } from '@/modbus/errors';
import type { Target } from '@/modbus/target';
import { titleOf } from '@/sunspec/identity';
import { cause, emptyScan, headlines, MUST_ENABLE } from './causes';

const seconds = (ms: number): string => `${ms / 1000}\u00a0s`;

function settings({
  port,
  unitId,
  framing,
}: Pick<Target, 'port' | 'unitId'> & Partial<Target>): string {
  return `port ${port}, unit ${unitId}${framing === 'rtu' ? ', RTU over TCP' : ''}`;
}

/** The settings, with what else differs from the attempt that failed. */
function changes(target: Target, before: Target): string {
  const differs = (setting: keyof Target, text: string): string =>
    target[setting] === before[setting] ? '' : `, ${text}`;
  return [
    settings(target),
    target.framing === 'tcp' ? differs('framing', 'Modbus TCP') : '',
    differs('timeoutMs', `with a ${seconds(target.timeoutMs)} timeout`),
    differs('pauseMs', `after a ${seconds(target.pauseMs)} pause`),
  ].join('');
}

function who(finding: Finding): string {
  const identity = identityIn(finding);
  const kind = finding.kind === 'modbus' ? 'Modbus device' : 'SunSpec device';
  return (identity && titleOf(identity)) || kind;
}

function offer({ target, finding }: FoundDevice, before: Target): string {
  return `${who(finding)} answers on ${changes(target, before)}.`;
}

function check({ target, isHostCheck }: Check, before: Target): string {
  if (isHostCheck) return `Is the host there? Port ${target.port}`;
  return changes(target, before).replace(/^p/, 'P');
}

function brief(fault: Fault): string {
  if (fault.kind === 'connect') return fault.reason === 'refused' ? 'Refused' : 'Silent';
  if (isGatewayRefusal(fault)) return 'No such unit';
  return {
    timeout: 'No reply',
    dropped: 'Hung up',
    'bad-reply': 'Not Modbus',
    exception: 'Exception',
  }[fault.kind];
}

const RESULTS = { sunspec: 'SunSpec', modbus: 'Modbus', answered: 'Answers', stopped: 'Stopped' };

function result(seen: Check['result']): string {
  if (!seen) return 'Trying…';
  return seen.kind === 'failed' ? brief(seen.fault) : RESULTS[seen.kind];
}

const checksState: Record<CheckReport['state'], string> = {
  running: 'Trying other settings…',
  done: 'No other usual setting answered',
  stopped: 'Checks stopped',
  'out-of-time': 'Checks ran out of time',
};

interface Named {
  name: string;
  serial?: string | null;
}

const named = ({ name, serial }: Named): string => (serial ? `${name} (${serial})` : name);

export const explanation = {
  cause,
  headlines,
  mustEnable: MUST_ENABLE,
  emptyScan,
  settings,
  who,
  answersOn: (target: Target, before: Target): string => `Answers on ${changes(target, before)}`,
  offer,
  check,
  brief,
  result,
  checksState,
  found: 'Found settings that work',
  ownSettings: 'Your settings',
  tried: 'What was tried',
  stopChecks: 'Stop',
  savedUnanswered:
    'This device gives no answer at the usual addresses. Read it under Raw registers, with the maker’s register list.',
  lastAnswered: (when: string): string =>
    `This device last answered ${when}. It may be asleep, moved or on another network.`,
  neighbour: (whose: Named, target: Target, missing: Named): string =>
    `${named(whose)} answers on ${settings(target)}. That is not ${named(missing)}.`,
  lookForIt: 'Look for it on the network',
  lookForItHint: 'It may have a new address',
  findCause: 'Find the cause',
  howToEnable: 'How to enable it',
  keepTrying: 'Keep trying',
  trying: 'Trying…',
  keepTryingOn: (targets: Target[]): string =>
    `Trying every few seconds, for up to 5 minutes: ${[...new Set(targets.map(settings))].join('; ')}; and the other usual ports.`,
  keepTryingPaused: 'Paused until the phone is back on a network',
  keepTryingEnded: 'No answer after 5 minutes of trying.',
  copyDetails: 'Copy details',
  openSettings: 'Open settings',
  report: {
    heading: (version: string): string => `Modbus Inspector ${version}: connection report`,
    tried: (target: Target): string =>
      `Tried: ${target.host}, ${settings(target)}, timeout ${target.timeoutMs} ms, pause ${target.pauseMs} ms`,
    seen: (text: string): string => `Seen: ${text}`,
    phone: (address: string | null): string => `Phone: ${address ?? 'not on Wi-Fi'}`,
  },
};
