import type { HomeAssistantFile, Misfit } from '@/maps/lists/home-assistant-export';
import type { ColumnMeaning, Question } from '@/maps/lists/list';
import type { Table } from '@/modbus/tables';
import { manualAddressOf } from '@/points/manual-address';
import type { WordOrder } from '@/points/slot';
import { skippedName, skipReason } from './map-file';
import { count } from './plural';
import { registers } from './registers';

type LeftOut = HomeAssistantFile['leftOut'];

const NAMED_IN_DIALOG = 4;

const MEANINGS: Record<ColumnMeaning, string> = {
  multiply: 'It multiplies',
  divide: 'It divides',
  exponent: 'It is a power of ten',
  decimals: 'It counts decimal places',
  add: 'It is added',
  ignore: 'Nothing',
  'skip-rows': 'It changes it: leave those rows out',
};

const MISFITS: Record<Misfit, string> = {
  'moving-scale': 'its scale can change',
  markers: 'nan_value cannot hold its “not available” numbers',
  'no-value': 'the device gives no value for it now',
  bit: 'a binary sensor gives only bit 0, unchanged',
};

function question(asked: Question): string {
  switch (asked.kind) {
    case 'unit':
      return 'The list covers several devices. Which one is this?';
    case 'digits':
      return 'Are the addresses hex or decimal?';
    case 'addresses':
      return asked.options.includes('40001')
        ? `What does address ${asked.example} mean?`
        : 'Do the addresses start at 0 or 1?';
    case 'table':
      return 'Are these holding or input registers?';
    case 'order':
      return 'Which word of a long number comes first?';
    case 'column':
      return `What does the column “${asked.heading}” (${asked.example}) do to a value?`;
  }
}

function answer(asked: Question, option: string): string {
  switch (asked.kind) {
    case 'unit':
      return `Unit ${option.replace('@', ' of ')}`;
    case 'digits':
      return option === 'hex' ? 'Hex' : 'Decimal';
    case 'addresses': {
      const manual = option === '40001' && manualAddressOf(String(asked.example));
      if (manual) return registers.place(manual.table, manual.address);
      return asked.options.includes('40001')
        ? `Address ${asked.example - Number(option)}: the list starts at ${option}`
        : `At ${option}`;
    }
    case 'table':
      return `${registers.tables[option as Table]}s`;
    case 'order':
      return registers.orders[option as WordOrder];
    case 'column':
      return MEANINGS[option as ColumnMeaning];
  }
}

export const lists = {
  question,
  answer,
  unread: '…',
  noAnswer: 'No answer',
  open: (amount: number): string => `${count(amount, 'question')} left`,
  importValues: (amount: number): string => `Import ${count(amount, 'value')}`,
  otherUnit: (unitId: number): string =>
    `The list was written for unit ${unitId}. Check that it describes this device.`,
  leftOut: (amount: number): string => `${amount} left out`,
  skippedName,
  skipReason,
  folderAdvice: 'Android refuses the Download folder itself. Choose or make a folder inside it.',
  export: {
    title: 'Export these values',
    body: 'The file for Home Assistant includes this device’s address.',
    leftOut: (rows: LeftOut): string => {
      const names = rows.slice(0, NAMED_IN_DIALOG).map(({ name }) => name);
      const more = rows.length > names.length ? ` and ${rows.length - names.length} more` : '';
      return `Left out, since Home Assistant could show wrong values: ${names.join(', ')}${more}.`;
    },
    comment: ({ name, misfit }: LeftOut[number]): string =>
      `Left out: ${name} (${MISFITS[misfit]})`,
    csv: 'Sheet (CSV)',
    yaml: 'Home Assistant (YAML)',
    saved: 'The file is saved',
  },
};
