import type { Cause } from '@/discovery/checks/causes';
import type { Fault } from '@/modbus/errors';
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

/** Where and when a host last answered Modbus. */
export interface ModbusAnswer extends Pick<Target, 'port' | 'unitId'> {
  when: string;
}

export const MUST_ENABLE = 'Modbus TCP must be enabled';
const NO_RESPONSE = 'No response';
const FACTORY = 'Most inverters leave the factory with it switched off.';
const GUEST_WIFI = 'If the phone is on guest Wi-Fi, join the main network.';
const SWITCH_ON = 'Switch it on in the device’s settings.';
const CHECK_POWER = 'Check the device’s power and network.';
const ASLEEP = 'An inverter may be asleep at night.';
const ONE_CLIENT =
  'Another client, such as a logger or energy manager, may hold the only connection.';

function whereIsThePhone({ phoneElsewhere, hasWifi }: CauseContext): string {
  if (phoneElsewhere)
    return `The phone is on another subnet (${phoneElsewhere}). Join the device’s Wi-Fi.`;
  return hasWifi ? GUEST_WIFI : 'The phone is not on Wi-Fi. Join the site’s network.';
}

export const headlines: Record<Cause, string> = {
  refused: MUST_ENABLE,
  filtered: MUST_ENABLE,
  unreachable: MUST_ENABLE,
  'no-reply': MUST_ENABLE,
  dropped: 'Another client may be connected',
  'not-modbus': 'This is not a valid Modbus TCP reply',
  'no-unit': 'Modbus works, but not on this unit ID',
  denied: 'Allow this app to use the local network',
};

const causes: Record<Cause, (context: CauseContext) => Omit<CauseText, 'headline'>> = {
  refused: ({ target }) => ({
    title: NO_RESPONSE,
    seen: `${target.host} is there, but refused port ${target.port}.`,
    likely: FACTORY,
    next: ['Switch it on in the device’s settings. Some makes use another port.', ONE_CLIENT],
  }),
  filtered: ({ target }) => ({
    title: NO_RESPONSE,
    seen: `${target.host} is there, but nothing came back on port ${target.port}.`,
    likely: FACTORY,
    next: [
      SWITCH_ON,
      'If it is on, a firewall or a list of allowed clients may shut out the phone.',
    ],
  }),
  unreachable: (context) => ({
    title: NO_RESPONSE,
    seen: `Nothing came back from ${context.target.host}.`,
    likely:
      'Some devices stay silent while it is off. The phone may also not be reaching the device.',
    next: [
      'Check the address on the device’s display or in the router.',
      whereIsThePhone(context),
      ASLEEP,
    ],
  }),
  'no-reply': ({ target }) => ({
    title: 'Timeout',
    seen: `${target.host} opened port ${target.port}, but sent no reply within ${target.timeoutMs} ms.`,
    likely: 'A port can be open while Modbus is still off.',
    next: [
      `If it is on, the device may not be unit ${target.unitId}, or may need more time.`,
      'Behind an RS-485 bridge, check the wiring and the baud rate.',
    ],
  }),
  dropped: ({ target }) => ({
    title: NO_RESPONSE,
    seen: `${target.host} opened port ${target.port}, then hung up before replying.`,
    likely: 'Many devices allow one connection at a time.',
    next: [
      'Pause the logger or energy manager that reads this device, and try again.',
      'If the device has a list of allowed clients, add the phone.',
    ],
  }),
  'not-modbus': ({ target, fault }) => ({
    title: 'Not Modbus',
    seen: `${target.host} answered on port ${target.port}. ${problems.fault(fault)}.`,
    likely: 'The port may belong to another service, or to a serial bridge that echoes requests.',
    next: [
      'Check the address and the port.',
      'On a serial bridge, check the wiring and the baud rate.',
    ],
  }),
  'no-unit': ({ target, fault }) => ({
    title: `No device on unit ${target.unitId}`,
    seen: `${target.host} answered “${problems.fault(fault)}”.`,
    likely: 'A gateway answered, and found no device behind it on that unit.',
    next: [
      'Search its units, or look up the unit ID in the device’s settings.',
      'If the ID is right, check the device’s power, wiring and baud rate.',
    ],
  }),
  denied: () => ({
    title: 'Local network not allowed',
    seen: 'The phone blocked the connection, so the device was never reached.',
    likely: 'The app needs that permission to reach devices on your Wi-Fi.',
    next: ['Open settings and allow Local Network, then try again.'],
  }),
};

function afterAnswer(
  seen: Cause,
  context: CauseContext,
  { port, unitId, when }: ModbusAnswer
): Partial<CauseText> {
  const { target } = context;
  const isElsewhere = port !== target.port || (unitId !== target.unitId && seen === 'no-reply');
  if (isElsewhere && seen !== 'unreachable') {
    return {
      headline: port === target.port ? headlines['no-unit'] : 'Modbus works, but not on this port',
      likely: `This address answered on port ${port}, unit ${unitId} ${when}.`,
      next: [
        'Check the port and the unit ID in the device’s settings.',
        'If they are right, check its power and wiring.',
      ],
    };
  }
  return {
    headline: 'It has stopped answering',
    likely: `It answered Modbus ${when}.`,
    next:
      seen === 'unreachable'
        ? [
            CHECK_POWER,
            context.hasWifi && !context.phoneElsewhere
              ? 'Move closer to the Wi-Fi.'
              : whereIsThePhone(context),
            ASLEEP,
          ]
        : [ONE_CLIENT, 'It may be restarting, or need more time. Try again in a minute.'],
  };
}

/** A host that has just answered Modbus does not need it switched on. */
export function cause(
  seen: Cause,
  context: CauseContext,
  answer: ModbusAnswer | null = null
): CauseText {
  const text = { headline: headlines[seen], ...causes[seen](context) };
  return answer && text.headline === MUST_ENABLE
    ? { ...text, ...afterAnswer(seen, context, answer) }
    : text;
}

interface EmptyScan {
  /** Not even a router refused. */
  isUnanswered: boolean;
  /** A saved device in the range answered a moment ago. */
  hadAnswered: boolean;
}

export function emptyScan(
  range: string,
  { isUnanswered, hadAnswered }: EmptyScan
): Omit<CauseText, 'title'> {
  if (!isUnanswered) {
    const seen = `No host in ${range} gave a Modbus answer.`;
    return hadAnswered
      ? {
          headline: 'The devices have stopped answering',
          seen,
          likely: 'Modbus was working here within the last hour.',
          next: [CHECK_POWER, ONE_CLIENT, ASLEEP],
        }
      : { headline: MUST_ENABLE, seen, likely: FACTORY, next: [SWITCH_ON, GUEST_WIFI, ASLEEP] };
  }
  return {
    headline: 'No answer from the network',
    seen: `Nothing in ${range} answered at all, not even a router.`,
    likely: `The phone may not be reaching it. Also, ${MUST_ENABLE}: some devices stay silent while it is off.`,
    next: ['Move closer to the Wi-Fi, and check the range.', GUEST_WIFI],
  };
}
