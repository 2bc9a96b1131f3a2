import { COLUMNS, MAX_MAP_FILE_BYTES, type MapFileProblem } from '@/maps/map-file';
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
  role: 'empty, or one such as power, energy, grid-power, charge, l1-volts or dc1-amps',
};

export function mapRow(problem: RowProblem): string {
  const { field, found } = problem;
  switch (problem.kind) {
    case 'missing':
      return `The ${field} is missing`;
    case 'too-long':
      return `The ${field} can have ${field === 'name' ? MAX_NAME_LENGTH : MAX_UNIT_LENGTH} characters at most`;
    case 'name-taken':
      return `Another value is already named “${found}”`;
    case 'unknown':
      return `The ${field} must be ${EXPECTED[field]}, not “${found}”`;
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
    case 'unit-misfit':
      return `For this role the unit must be ${problem.units.join(' or ')}${found && `, not “${found}”`}`;
  }
}

function cause(problem: MapFileProblem): string {
  switch (problem.kind) {
    case 'too-large':
      return `File too large (max ${MAX_MAP_FILE_BYTES / 1024 / 1024} MB)`;
    case 'too-many-rows':
      return `Too many rows (max ${MAX_MAP_ROWS})`;
    case 'not-utf8':
      return 'The file is not UTF-8 text. In a spreadsheet, save it as “CSV UTF-8”';
    case 'workbook':
      return 'This is a workbook or an archive. Save the sheet as “CSV UTF-8”';
    case 'no-header':
      return `No line names the columns, which are ${COLUMNS.join(', ')}`;
    case 'no-rows':
      return 'There are no rows below the header';
    case 'open-quote':
      return 'A quotation mark is not closed where its cell ends';
    case 'extra-cells':
      return 'The row has more cells than the header. Put quotation marks around a cell that holds a comma or semicolon';
    case 'missing-column':
      return `The column “${problem.column}” is missing`;
    case 'repeated-column':
      return `The column “${problem.column}” is there twice`;
    case 'scale-column':
      return `The column “${problem.column}” multiplies at one maker and divides at another. Replace it with “multiplier”, where value = raw × multiplier`;
    case 'multiplier-column':
      return `Name the column “${problem.column}” just “multiplier”, if value = raw × multiplier`;
    case 'swap-column':
      return `The column “${problem.column}” is not supported. Replace it with “order”, which is high-first or low-first`;
    case 'bad-row':
      return mapRow(problem.problem);
  }
}

export function mapFile(problem: MapFileProblem): string {
  return 'line' in problem ? `Line ${problem.line}: ${cause(problem)}` : cause(problem);
}
