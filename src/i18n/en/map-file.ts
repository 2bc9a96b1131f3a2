import { LIST_LIMITS, type ListProblem, type Skipped, type SkipReason } from '@/maps/lists/list';
import { MAX_MAP_ROWS } from '@/maps/map-row';
import { MAX_NAME_LENGTH, MAX_UNIT_LENGTH, type RowField, type RowProblem } from '@/maps/row-input';
import { MAX_READ_REGISTERS } from '@/modbus/requests';
import { NUMBER_FORMATS } from '@/points/range-source';

const EXPECTED: Partial<Record<RowField, string>> = {
  table: 'holding, input, coil or discrete',
  address: 'a whole number such as 5030 or 0x13A6',
  type: `${NUMBER_FORMATS.join(', ')}, or string:N with N from 1 to ${MAX_READ_REGISTERS} registers`,
  order: 'high-first or low-first',
  multiplier: 'a number other than 0, such as 0.1 or -1',
  markers: 'a raw number of its type, such as 0xFFFF or -32768',
  role: 'empty, or one such as power, energy, grid-power, charge, l1-volts or dc1-amps',
};

const FIELD_NAMES: Partial<Record<RowField, string>> = {
  markers: '“not available” number',
  atLeast: 'lower limit',
  atMost: 'upper limit',
  zeroWithin: 'limit around 0',
};

export function mapRow(problem: RowProblem): string {
  const { found } = problem;
  const field = FIELD_NAMES[problem.field] ?? problem.field;
  switch (problem.kind) {
    case 'missing':
      return `The ${field} is missing`;
    case 'too-long':
      return `The ${field} can have ${field === 'name' ? MAX_NAME_LENGTH : MAX_UNIT_LENGTH} characters at most`;
    case 'name-taken':
      return `Another value is already named “${found}”`;
    case 'unknown':
      return `The ${field} must be ${EXPECTED[problem.field] ?? 'a number'}, not “${found}”`;
    case 'ambiguous': {
      const decimal = Number(found.replace('−', '-').replace(',', '.'));
      const asDecimal = Number.isInteger(decimal) ? decimal : `${found}0`;
      return `The ${field} “${found}” can be read in two ways. Write ${found.replace(/[.,]/, '')} or ${asDecimal}`;
    }
    case 'past-last-address':
      return `The value at ${found} runs past address 65535. Addresses count from 0, with no digit for the table in front`;
    case 'not-for-text':
      return `A string cannot have the ${field} “${found}”`;
    case 'not-for-bits':
      return `The type of a coil or discrete input is bit, not “${found}”`;
    case 'unclear-factor':
      return `The unit “${found}” holds a factor of its own. Put the whole factor in the multiplier`;
    case 'unit-misfit':
      return `For this role the unit must be ${problem.units.join(' or ')}${found && `, not “${found}”`}`;
  }
}

export function skipReason(reason: SkipReason): string {
  switch (reason.kind) {
    case 'extra-cells':
      return 'The row has more cells than the header. Put quotation marks around a cell that holds a comma or semicolon';
    case 'formula':
      return 'It needs a formula';
    case 'bit-field':
      return 'It is only part of a register';
    case 'zero-factor':
      return 'Its factor is 0';
    case 'two-factors':
      return 'Two columns scale it differently';
    case 'other-headings':
      return 'Its table has other columns. Save that table as a file of its own';
    case 'factor-in-text':
      return `“${reason.found}” may be its factor. Give it a multiplier`;
    case 'inside-another':
      return `It starts inside “${reason.found}”`;
    case 'length-misfit':
      return `Its length of ${reason.found} does not fit its type`;
    case 'other-numbering':
      return `Its address ${reason.found} does not fit the list’s numbering`;
    case 'other-unit':
      return `It is for unit ${reason.found}`;
    case 'changed-by-column':
      return `The column “${reason.found}” changes it`;
    case 'not-a-sensor':
      return `Only sensors are imported, not ${reason.found}`;
    case 'unknown-key':
      return `The key “${reason.found}” is unknown, and could change it`;
    case 'unsupported':
      return `“${reason.found}” is not supported here`;
    case 'elsewhere':
      return `It needs “${reason.found}” from another file`;
    default:
      return mapRow(reason);
  }
}

export const skippedName = ({ name, line }: Skipped): string =>
  name || (line ? `Line ${line}` : 'No name');

function cause(problem: ListProblem): string {
  switch (problem.kind) {
    case 'too-large':
      return `File too large (max ${LIST_LIMITS.bytes / 1024 / 1024} MB)`;
    case 'too-many-rows':
      return `Too many rows (max ${MAX_MAP_ROWS})`;
    case 'too-many-columns':
      return `Too many columns (max ${LIST_LIMITS.columns})`;
    case 'too-deep':
      return `The file is nested too deeply (max ${LIST_LIMITS.depth} levels)`;
    case 'too-many-aliases':
      return `Too many aliases (max ${LIST_LIMITS.aliases}, and ${LIST_LIMITS.mergedKeys} merged keys in an entry)`;
    case 'workbook':
      return 'This is a workbook or an archive. Save the sheet as CSV';
    case 'no-header':
      return 'No line names the columns. Add one above the values, such as: name, table, address, type';
    case 'no-rows':
      return 'There are no rows below the header';
    case 'no-sensors':
      return 'The file has no Modbus sensors in Home Assistant’s form';
    case 'not-yaml':
      return `The file is not valid YAML: ${problem.found}`;
    case 'open-quote':
      return 'A quotation mark is not closed where its cell ends';
    case 'missing-column':
      return `The column “${problem.column}” is missing`;
    case 'repeated-column':
      return `The column “${problem.column}” is there twice`;
    case 'bad-entry':
      return `${problem.line ? '' : `${skippedName(problem)}: `}${skipReason(problem.reason)}`;
  }
}

export function mapFile(problem: ListProblem): string {
  const line = 'line' in problem && problem.line;
  return line ? `Line ${line}: ${cause(problem)}` : cause(problem);
}
