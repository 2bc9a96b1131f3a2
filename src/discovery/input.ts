import { FRAMINGS, type FramingName, type Target } from '@/modbus/target';
import { ADDRESS_SPACE, MAX_READ_BITS, MAX_READ_REGISTERS } from '@/modbus/requests';
import { holdsBits, type RegisterRange, type Table } from '@/modbus/tables';
import { fail, ok, type Result } from '@/utils/result';
import { hostsOf, numberToAddress, type HostRange } from './subnet';
import { WEB_PORTS } from './usual';

/** The range of every number that a person can enter. */
export const LIMITS = {
  port: { min: 1, max: 65535 },
  unitId: { min: 0, max: 255 },
  timeoutMs: { min: 100, max: 10000 },
  pauseMs: { min: 0, max: 10000 },
  concurrency: { min: 1, max: 64 },
  pollIntervalMs: { min: 500, max: 60000 },
  address: { min: 0, max: ADDRESS_SPACE - 1 },
  registerCount: { min: 1, max: MAX_READ_REGISTERS },
  bitCount: { min: 1, max: MAX_READ_BITS },
} as const;
export type Quantity = keyof typeof LIMITS;

export const MAX_SCAN_HOSTS = 1024;

export const DEFAULTS = {
  port: 502,
  unitId: 1,
  timeoutMs: 1000,
  concurrency: 32,
  pollIntervalMs: 2000,
};

export type InputProblem =
  | { kind: 'no-address' | 'not-an-address' | 'range-reversed' | 'range-too-large' }
  | { kind: 'host-name' | 'is-a-range' | 'not-a-framing' }
  | { kind: 'octet-too-large'; octet: string }
  | { kind: 'out-of-range'; quantity: Quantity }
  | { kind: 'past-last-address'; maxCount: number };

export type Parsed<Value> = Result<Value, InputProblem>;
export type FormProblems<Field extends string> = Partial<Record<Field, InputProblem>>;

/** Folds full-width digits, and drops the invisible marks that copying from a chat leaves. */
function tidy(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, '')
    .trim();
}

export function parseQuantity(quantity: Quantity, text: string): Parsed<number> {
  const tidied = tidy(text);
  const digits = /^[1-9]\d?[ .,']\d{3}$/.test(tidied) ? tidied.replace(/\D/, '') : tidied;
  const value = /^(\d+|0x[\da-f]+)$/i.test(digits) ? Number(digits) : NaN;
  const { min, max } = LIMITS[quantity];
  return value >= min && value <= max ? ok(value) : fail({ kind: 'out-of-range', quantity });
}

export interface Address {
  host: string;
  /** A port that came with the address, as in `192.168.1.40:1502`. */
  port: number | null;
}

const URL_PARTS = /^([a-z][a-z+-]*):\/\/([^/?#]*)/i;
const HOST_AND_PORT = /^(\d{1,3}(?: ?[.,] ?\d{1,3}){3})(?: ?: ?(\d+))?\/?$/;
const HOST_NAME = /^([\w-]+\.)*[a-z][\w-]+(:\d+)?\/?$/i;
const WITH_PREFIX = /^([\d., ]+)\/ ?(\d|[12]\d|3[0-2])$/;
const FROM_TO = /^([\d., ]+)[-–]([\d., ]+)$/;

/** `192.168.1.0/24`, `192.168.1.1-254` or two whole addresses with a dash; null for anything else. */
export function hostRangeIn(text: string): HostRange | null {
  const [, network, prefix] = WITH_PREFIX.exec(tidy(text)) ?? [];
  const [, from = network, to = ''] = FROM_TO.exec(tidy(text)) ?? [];
  const first = from === undefined ? null : parseAddress(from);
  if (!first?.ok) return null;
  const start = first.value.host;
  if (prefix !== undefined) {
    return hostsOf({
      address: start,
      netmask: numberToAddress(2 ** 32 - 2 ** (32 - Number(prefix))),
    });
  }
  const last = parseAddress(/[.,]/.test(to) ? to : start.replace(/\d+$/, to.trim()));
  return last.ok ? { start, end: last.value.host } : null;
}

/** Leading zeros are decimal, as on an inverter's display, and never octal. */
export function parseAddress(text: string): Parsed<Address> {
  const tidied = tidy(text);
  if (tidied === '') return fail({ kind: 'no-address' });
  const [, scheme = '', authority = tidied] = URL_PARTS.exec(tidied) ?? [];
  const [, quad, portText] = HOST_AND_PORT.exec(authority) ?? [];
  if (!quad && hostRangeIn(tidied)) return fail({ kind: 'is-a-range' });
  if (!quad) return fail({ kind: HOST_NAME.test(authority) ? 'host-name' : 'not-an-address' });

  const octets = quad.split(/[.,]/).map(Number);
  const tooLarge = octets.find((octet) => octet > 255);
  if (tooLarge) return fail({ kind: 'octet-too-large', octet: String(tooLarge) });
  const host = octets.join('.');

  const isWebPort = /^http/i.test(scheme) && WEB_PORTS.includes(Number(portText));
  if (portText === undefined || isWebPort) return ok({ host, port: null });
  const port = parseQuantity('port', portText);
  return port.ok ? ok({ host, port: port.value }) : port;
}

/** All of a form's values, or the problem of each field that has one. */
export function combine<Values extends object>(fields: {
  [Field in keyof Values]: Parsed<Values[Field]>;
}): Result<Values, FormProblems<keyof Values & string>> {
  const entries = Object.entries<Parsed<unknown>>(fields);
  const problems = entries.flatMap(([field, each]) => (each.ok ? [] : [[field, each.problem]]));
  if (problems.length > 0) return fail(Object.fromEntries(problems));
  return ok(
    Object.fromEntries(entries.map(([field, each]) => [field, each.ok && each.value])) as Values
  );
}

/** A port pasted with an address wins over the port field. */
export function parsePort(text: string, address: Parsed<Address>): Parsed<number> {
  return address.ok && address.value.port ? ok(address.value.port) : parseQuantity('port', text);
}

function parseFraming(text: string): Parsed<FramingName> {
  const framing = FRAMINGS.find((name) => name === tidy(text).toLowerCase());
  return framing ? ok(framing) : fail({ kind: 'not-a-framing' });
}

export type TargetFields = Record<keyof Target, string>;

export function parseTarget(fields: TargetFields): Result<Target, FormProblems<keyof Target>> {
  const address = parseAddress(fields.host);
  return combine<Target>({
    host: address.ok ? ok(address.value.host) : address,
    port: parsePort(fields.port, address),
    unitId: parseQuantity('unitId', fields.unitId),
    timeoutMs: parseQuantity('timeoutMs', fields.timeoutMs),
    pauseMs: parseQuantity('pauseMs', fields.pauseMs),
    framing: parseFraming(fields.framing),
  });
}

/** A range of registers, with its numbers as they were typed. */
export interface RangeText {
  table: Table;
  address: string;
  count: string;
}

export function parseRange({
  table,
  address,
  count,
}: RangeText): Result<RegisterRange, FormProblems<keyof RegisterRange>> {
  const range = combine<RegisterRange>({
    table: ok(table),
    address: parseQuantity('address', address),
    count: parseQuantity(holdsBits(table) ? 'bitCount' : 'registerCount', count),
  });
  if (!range.ok) return range;
  const maxCount = ADDRESS_SPACE - range.value.address;
  return range.value.count > maxCount
    ? fail({ count: { kind: 'past-last-address', maxCount } })
    : range;
}
