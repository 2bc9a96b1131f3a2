import type { Cause } from '@/discovery/checks/causes';
import type { Check, CheckReport, FoundDevice } from '@/discovery/checks/checks';
import type { Finding } from '@/discovery/identify/inspect';
import { isGatewayRefusal, type Fault } from '@/modbus/errors';
import type { Target } from '@/modbus/target';
import { titleOf } from '@/sunspec/identity';
import { problems } from './problems';

export interface CauseContext {
  target: Target;
  fault: Fault;
  /** The phone's own address, when the host lies outside the phone's subnet. */
  phoneElsewhere: string | null;
  hasWifi: boolean;
}

export interface CauseText {
  title: string;
  seen: string;
  headline: string;
  likely: string;
  next: string[];
}

const MUST_ENABLE = 'Modbus TCP must be enabled';
const NO_RESPONSE = 'No response';
const FACTORY = 'Most inverters leave the factory with it switched off.';
const GUEST_WIFI = 'If the phone is on guest Wi-Fi, join the main network.';
const ONE_CLIENT =
  'Another client, such as a logger or energy manager, may hold the only connection.';

function whereIsThePhone({ phoneElsewhere, hasWifi }: CauseContext): string {
  if (phoneElsewhere)
    return `The phone is on another subnet (${phoneElsewhere}). Join the device’s Wi-Fi.`;
  return hasWifi ? GUEST_WIFI : 'The phone is not on Wi-Fi. Join the site’s network.';
}

const causes: Record<Cause, (context: CauseContext) => CauseText> = {
  refused: ({ target }) => ({
    title: NO_RESPONSE,
    seen: `${target.host} is there, but refused port ${target.port}.`,
    headline: MUST_ENABLE,
    likely: FACTORY,
    next: ['Switch it on in the device’s settings. Some makes use another port.', ONE_CLIENT],
  }),
  filtered: ({ target }) => ({
    title: NO_RESPONSE,
    seen: `${target.host} is there, but nothing came back on port ${target.port}.`,
    headline: MUST_ENABLE,
    likely: FACTORY,
    next: [
      'Switch it on in the device’s settings.',
      'If it is on, a firewall or a list of allowed clients may shut out the phone.',
    ],
  }),
  unreachable: (context) => ({
    title: NO_RESPONSE,
    seen: `Nothing came back from ${context.target.host}.`,
    headline: MUST_ENABLE,
    likely:
      'Some devices stay silent while it is off. The phone may also not be reaching the device.',
    next: [
      'Check the address on the device’s display or in the router.',
      whereIsThePhone(context),
      'An inverter may be asleep at night.',
    ],
  }),
  'no-reply': ({ target }) => ({
    title: 'Timeout',
    seen: `${target.host} opened port ${target.port}, but sent no reply within ${target.timeoutMs} ms.`,
    headline: MUST_ENABLE,
    likely: 'A port can be open while Modbus is still off.',
    next: [
      `If it is on, the device may not be unit ${target.unitId}, or may need more time.`,
      'Behind an RS-485 bridge, check the wiring and the baud rate.',
    ],
  }),
  dropped: ({ target }) => ({
    title: NO_RESPONSE,
    seen: `${target.host} opened port ${target.port}, then hung up before replying.`,
    headline: 'Another client may be connected',
    likely: 'Many devices allow one connection at a time.',
    next: [
      'Pause the logger or energy manager that reads this device, and try again.',
      'If the device has a list of allowed clients, add the phone.',
    ],
  }),
  'not-modbus': ({ target, fault }) => ({
    title: 'Not Modbus',
    seen: `${target.host} answered on port ${target.port}. ${problems.fault(fault)}.`,
    headline: 'This is not a valid Modbus TCP reply',
    likely: 'The port may belong to another service, or to a serial bridge that echoes requests.',
    next: [
      'Check the address and the port.',
      'On a serial bridge, check the wiring and the baud rate.',
    ],
  }),
  'no-unit': ({ target, fault }) => ({
    title: `No device on unit ${target.unitId}`,
    seen: `${target.host} answered “${problems.fault(fault)}”.`,
    headline: 'Modbus works, but not on this unit ID',
    likely: 'A gateway answered, and found no device behind it on that unit.',
    next: [
      'Find all units, or look up the unit ID in the device’s settings.',
      'If the ID is right, check the device’s power, wiring and baud rate.',
    ],
  }),
  denied: () => ({
    title: 'Local network not allowed',
    seen: 'The phone blocked the connection, so the device was never reached.',
    headline: 'Allow this app to use the local network',
    likely: 'The app needs that permission to reach devices on your Wi-Fi.',
    next: [
      'Open settings and allow Local Network (iPhone) or Nearby devices (Android), then try again.',
    ],
  }),
};

function emptyScan(range: string, port: number): CauseText {
  return {
    title: 'No devices found',
    seen: `No host in ${range} gave a Modbus answer on port ${port}.`,
    headline: MUST_ENABLE,
    likely: FACTORY,
    next: [
      'Switch it on in the device’s settings. Some makes use another port.',
      GUEST_WIFI,
      'An inverter may be asleep at night.',
    ],
  };
}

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
  if (finding.kind === 'modbus') {
    return finding.recognised ? titleOf(finding.recognised.identity) : 'Modbus device';
  }
  return (finding.identity && titleOf(finding.identity)) || 'SunSpec device';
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

export const explanation = {
  causes,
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
  saveAnyway: 'Save anyway',
  saveAnywayHint: 'Some devices answer only at their own registers',
  savedUnanswered:
    'This device gives no answer at the usual addresses. Read it under Raw registers, with the maker’s register list.',
  lastAnswered: (when: string): string =>
    `This device last answered ${when}. It may be asleep, moved or on another network.`,
  findCause: 'Find the cause',
  howToEnable: 'How to enable it',
  keepTrying: 'Keep trying',
  trying: 'Trying…',
  keepTryingOn: (targets: Target[]): string =>
    `Trying every few seconds, for up to 5 minutes: ${[...new Set(targets.map(settings))].join('; ')}.`,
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
