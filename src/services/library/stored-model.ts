import * as z from 'zod';
import { MAX_SCALE_FACTOR } from '@/points/point';
import { isPointTypeName, POINT_TYPES, type PointTypeName } from '@/points/point-types';
import type { CustomModel } from '@/stores/models.store';
import type { GroupDefinition, ModelPoint } from '@/sunspec/definition';
import { instant, jsonCell, optionalText, textThat } from '../app/cells';

const point: z.ZodType<ModelPoint> = z
  .looseObject({
    name: z.string(),
    label: optionalText,
    type: textThat<PointTypeName>(isPointTypeName),
    size: z.int().positive(),
    sf: z.union([z.string(), z.int().min(-MAX_SCALE_FACTOR).max(MAX_SCALE_FACTOR), z.null()]),
    units: optionalText,
    access: z.enum(['R', 'RW']),
    symbols: z.record(z.string(), z.string()).nullable(),
    count: z.int().nonnegative().optional(),
  })
  .refine(({ type, size }) => (POINT_TYPES[type].size ?? size) === size);

const group: z.ZodType<GroupDefinition> = z.looseObject({
  name: z.string(),
  label: optionalText,
  count: z.union([z.int().nonnegative(), z.string()]),
  points: z.array(point),
  groups: z.array(z.lazy(() => group)),
});

export const modelRow: z.ZodType<CustomModel> = z.object({
  id: z.int(),
  label: z.string(),
  definition: jsonCell(
    z.looseObject({
      id: z.int(),
      name: z.string(),
      label: z.string(),
      points: z.array(point),
      groups: z.array(group),
    })
  ),
  importedAt: instant,
});
