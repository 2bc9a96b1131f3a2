import type { Cause } from '@/discovery/causes';
import type { Check, CheckReport, Offer } from '@/discovery/checks';
import { isGatewayRefusal, type Fault } from '@/modbus/errors';
import type { Target } from '@/modbus/target';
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
      'A serial bridge must be set to Modbus TCP, not transparent mode.',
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
    likely: 'The port may belong to another service, or to a serial bridge in transparent mode.',
    next: ['Check the address and the port.', 'Set a serial bridge to Modbus TCP to RTU.'],
  }),
  'no-unit': ({ target, fault }) => ({
    title: `No device on unit ${target.unitId}`,
    seen: `${target.host} answered “${problems.fault(fault)}”.`,
    headline: 'Modbus works, but not on this unit ID',
    likely: 'A gateway answered, and found no device behind it on that unit.',
    next: [
      'Look up the unit ID in the device’s settings.',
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

const seconds = (ms: number): string => `${ms / 1000} s`;

function settings({ port, unitId }: Pick<Target, 'port' | 'unitId'>): string {
  return `port ${port}, unit ${unitId}`;
}

/** The settings, with the timeout and pause where they differ from the attempt that failed. */
function changes(target: Target, before: Target): string {
  const timeout =
    target.timeoutMs === before.timeoutMs ? '' : `, with a ${seconds(target.timeoutMs)} timeout`;
  const pause =
    target.pauseMs === before.pauseMs ? '' : `, after a ${seconds(target.pauseMs)} pause`;
  return settings(target) + timeout + pause;
}

function offer({ target, finding }: Offer, before: Target): string {
  const who =
    finding.kind === 'modbus'
      ? 'A Modbus device'
      : (finding.identity?.manufacturer ?? 'A SunSpec device');
  return `${who} answers on ${changes(target, before)}.`;
}

function check({ target, purpose }: Check, before: Target): string {
  if (purpose === 'presence') return `Is the host there? Port ${target.port}`;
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

function outcome(seen: Check['outcome']): string {
  if (!seen) return 'Trying…';
  if (seen.kind === 'failed') return brief(seen.fault);
  return { sunspec: 'SunSpec', modbus: 'Modbus', 'port-open': 'Open', stopped: 'Stopped' }[
    seen.kind
  ];
}

const checksState: Record<CheckReport['state'] | 'found', string> = {
  found: 'Found settings that work',
  running: 'Trying other settings…',
  done: 'No other usual setting answered',
  stopped: 'Checks stopped',
  'out-of-time': 'Checks ran out of time',
};

export const explanation = {
  causes,
  emptyScan,
  settings,
  offer,
  check,
  brief,
  outcome,
  checksState,
  allChecks: (checks: number): string => `Show all ${checks} checks`,
  cancelChecks: 'Cancel checks',
  lastAnswered: (when: string): string =>
    `This device last answered ${when}. It may be asleep, moved or on another network.`,
  findCause: 'Find the cause',
  howToEnable: 'How to enable it',
  keepTrying: 'Keep trying',
  trying: 'Trying…',
  keepTryingOn: (where: string[]): string =>
    `Trying ${where.join(' and ')} every few seconds, for up to 5 minutes`,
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
