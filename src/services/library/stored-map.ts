import * as z from 'zod';
import { isNumberType, isRowRole, type MapRow, type RowRole, type RowType } from '@/maps/map-row';
import { TABLES } from '@/modbus/tables';
import { WORD_ORDERS } from '@/points/slot';
import { instant, jsonCell, textThat, withinLimits } from '../app/cells';

const decimal = z.string().regex(/^-?\d+(\.\d+)?$/);

export const storedRow: z.ZodType<MapRow> = z.looseObject({
  name: z.string(),
  table: z.enum(TABLES),
  address: withinLimits('address'),
  type: textThat<RowType>((type) => isNumberType(type) || /^string:[1-9]\d{0,2}$/.test(type)),
  order: z.enum(WORD_ORDERS),
  multiplier: decimal,
  markers: z.array(decimal).optional(),
  swapsBytes: z.boolean().optional(),
  bit: z.int().min(0).max(15).optional(),
  offset: decimal.optional(),
  atLeast: decimal.optional(),
  atMost: decimal.optional(),
  zeroWithin: decimal.optional(),
  unit: z.string(),
  role: textThat<RowRole>(isRowRole).nullable(),
  notes: z.string(),
});

export const namedValuesRow = z.object({ id: z.string(), rows: jsonCell(z.array(storedRow)) });
export const customMapRow = namedValuesRow.extend({ importedAt: instant });
