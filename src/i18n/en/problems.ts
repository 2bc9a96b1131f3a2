import { LIMITS, MAX_SCAN_HOSTS, type InputProblem, type Quantity } from '@/discovery/input';
import type { BadReply, Fault } from '@/modbus/errors';
import { MAX_WRITE_REGISTERS } from '@/modbus/requests';
import type { ValueProblem } from '@/points/encode';
import { MAX_GROUP_DEPTH, MAX_MODEL_FILE_BYTES, type ModelFileProblem } from '@/sunspec/model-file';
import { MAX_MODELS, type PartialReason } from '@/sunspec/walk';
import { mapFile, mapRow } from './map-file';

const QUANTITIES: Record<Quantity, [name: string, unit?: string]> = {
  port: ['Port'],
  unitId: ['Unit ID'],
  timeoutMs: ['Timeout', ' ms'],
  pauseMs: ['Pause', ' ms'],
  concurrency: ['Concurrency'],
  pollIntervalMs: ['Poll interval', ' ms'],
  address: ['Address'],
  registerCount: ['Count'],
  bitCount: ['Count'],
};

function input(problem: InputProblem): string {
  switch (problem.kind) {
    case 'no-address':
      return 'Enter an IP address, such as 192.168.1.40';
    case 'not-an-address':
      return 'An IP address is four numbers with dots, such as 192.168.1.40';
    case 'host-name':
      return 'Enter the device’s IP address, not its name. A scan finds it';
    case 'is-a-range':
      return 'That is a range. Enter one IP address, such as 192.168.1.40';
    case 'octet-too-large':
      return `${problem.octet} is too large: each part of an IP address is 0–255`;
    case 'not-a-framing':
      return 'The framing must be tcp or rtu';
    case 'range-reversed':
      return 'The end address comes before the start address';
    case 'range-too-large':
      return `Range too large (max ${MAX_SCAN_HOSTS})`;
    case 'past-last-address':
      return `That runs past address ${LIMITS.address.max}: the count can be ${problem.maxCount} at most`;
    case 'out-of-range': {
      const [name, unit = ''] = QUANTITIES[problem.quantity];
      const { min, max } = LIMITS[problem.quantity];
      return `${name} must be a whole number from ${min} to ${max}${unit}`;
    }
  }
}

const EXCEPTIONS: Partial<Record<number, string>> = {
  0x01: 'Illegal function',
  0x02: 'Illegal address',
  0x03: 'Illegal value',
  0x04: 'Device failure',
  0x0a: 'Gateway path unavailable',
  0x0b: 'Gateway target failed',
};

function exception(code: number): string {
  const number = code.toString(16).toUpperCase().padStart(2, '0');
  if (code === 0x06) return `Exception ${number} (device busy)`;
  return EXCEPTIONS[code] ? `${number} ${EXCEPTIONS[code]}` : `Exception ${number}`;
}

const badReply: Record<BadReply, string> = {
  foreign: 'The answer is in another protocol',
  echo: 'The answer is an echo of the request',
  'wrong-size': 'The answer has the wrong size',
  'wrong-transaction': 'The answer has the wrong transaction ID',
  'wrong-function': 'The answer has the wrong function code',
  'wrong-acknowledgement': 'The answer acknowledges another write',
  'wrong-checksum': 'The answer has the wrong checksum',
  flood: 'The answer is an endless stream of bytes',
  crowded: 'Another client asks so often that its answers cannot be told from ours',
};

function fault(seen: Fault): string {
  switch (seen.kind) {
    case 'exception':
      return exception(seen.code);
    case 'bad-reply':
      return badReply[seen.reason];
    case 'timeout':
      return 'Timeout: no reply in time';
    case 'dropped':
      return 'The device closed the connection; another client may be using it';
    case 'connect':
      if (seen.reason === 'denied') return 'This app may not use the local network';
      if (seen.reason === 'closed') return 'The connection had closed';
      if (seen.reason !== 'refused') return 'No response';
      return 'No response: the connection was refused; another client may be using it';
  }
}

function partial(reason: PartialReason): string {
  switch (reason.kind) {
    case 'read-failed':
      return `A read failed before the end of the list (${fault(reason.fault)}).`;
    case 'too-many':
      return `The list is cut after ${MAX_MODELS} models.`;
    case 'past-end':
      return `The list runs past address ${LIMITS.address.max}.`;
    case 'unsettled':
      return 'The device changed its list while it was being read.';
    case 'not-listed':
      return 'The models have not been read yet.';
  }
}

const nearest = (values: string[]): string =>
  values.length > 0 ? ` Nearest: ${values.join(' or ')}` : '';

function value(problem: ValueProblem): string {
  switch (problem.kind) {
    case 'empty':
      return 'Enter a value';
    case 'not-a-number':
      return 'Enter a number, such as 7, -2.5 or 0x1F';
    case 'not-hex':
      return 'Enter hex digits, such as 1F or 0x00FF';
    case 'read-only':
      return 'This value is read-only';
    case 'unreadable':
      return 'The device refuses to read this point or its scale factor, so the value to send is unknown';
    case 'unsteady':
      return 'The scale factor of this point keeps changing. Read it again';
    case 'not-a-symbol':
      return 'Choose one of the listed values';
    case 'not-an-address':
      return 'That is not an address of this kind';
    case 'no-scale-factor':
      return 'The device gives no scale factor for this point, so it cannot be written';
    case 'too-wide':
      return `One write holds ${MAX_WRITE_REGISTERS} registers at most, and this value is longer`;
    case 'too-large':
      return 'That number is too large for this type';
    case 'too-long':
      return `The text can be ${problem.maxBytes} bytes at most`;
    case 'ambiguous':
      return `That can be read two ways. Enter ${problem.asDecimal} or ${problem.asThousands}`;
    case 'out-of-range':
      return `The value must be from ${problem.min} to ${problem.max}`;
    case 'inexact':
      return `The device cannot hold that exactly.${nearest(problem.nearest)}`;
    case 'marker':
      return `That value means “not implemented”.${nearest(problem.nearest)}`;
  }
}

const MODEL_FILE: Record<ModelFileProblem['kind'], (value: string) => string> = {
  'too-large': () => `File too large (max ${MAX_MODEL_FILE_BYTES / 1024 / 1024} MB)`,
  'too-deep': () => `Model too large: groups are nested more than ${MAX_GROUP_DEPTH} deep`,
  'too-many-points': () => 'Model too large: it has more points than a model can hold',
  'not-utf8': () => 'The file is not UTF-8 text. Save it as UTF-8 and import it again',
  xml: () => 'The file is XML, such as SMDX, which is not supported. Use the model’s JSON file',
  'not-json': (detail) => `The file is not valid JSON: ${detail}`,
  'duplicate-key': (key) => `The key ${key} is given twice, in different letter case`,
  'unknown-key': (key) =>
    `Unknown key ${key}, which could change a value. SunSpec names a scale factor "sf" and a unit "units"`,
  'missing-id': () => 'Missing model id',
  'bad-id': (id) => `The model id must be a whole number from 1 to 65534, not ${id}`,
  'missing-group': () => 'Missing group',
  'missing-points': () => 'Missing points',
  'missing-name': () => 'Missing name',
  'missing-type': () => 'Missing type',
  'missing-size': () => 'Missing size: a string needs its size in registers',
  'half-header': (name) =>
    `The points must start with both ID and L, or neither, not ${name} alone`,
  'wrong-shape': (found) => `Expected a list of objects, but found ${found}`,
  'duplicate-name': (name) => `The name ${name} is used twice`,
  'unknown-type': (type) => `Unknown type ${type}`,
  'bad-size': (size) => `The size ${size} does not fit the type`,
  'bad-access': (access) => `Access must be R or RW, not ${access}`,
  'bad-symbol': (found) => `A symbol's value must be a whole number, not ${found}`,
  'bad-scale-factor': (sf) => `A scale factor must be a name or from -10 to 10, not ${sf}`,
  'unknown-scale-factor': (sf) => `The scale factor ${sf} names no point of type sunssf`,
  'bad-count': (count) => `The count ${count} is not a valid whole number`,
  'unknown-count': (count) => `The count ${count} names no point of one register in the top group`,
  'misplaced-repeat': () => 'A group with count 0 must be the last group of the model',
};

function modelFile({ kind, place, value: found }: ModelFileProblem): string {
  return MODEL_FILE[kind](found) + (place ? ` (at ${place})` : '');
}

export const problems = {
  input,
  fault,
  partial,
  value,
  modelFile,
  mapFile,
  mapRow,
};
