// Schemas of the cells that several tables have.
import * as z from 'zod';
import { LIMITS, type Quantity } from '@/discovery/input';
import { BAD_REPLIES, type Fault } from '@/modbus/errors';
import { CONNECT_FAILURES } from '@/modbus/socket';

/** Text that holds JSON of this shape. */
export function jsonCell<Value>(shape: z.ZodType<Value>): z.ZodType<Value> {
  return z
    .string()
    .transform((text, context): unknown => {
      try {
        return JSON.parse(text);
      } catch {
        context.addIssue('not JSON');
        return z.NEVER;
      }
    })
    .pipe(shape);
}

/** Text of a type that `holds` recognises. */
export function textThat<Text extends string>(holds: (text: string) => boolean): z.ZodType<Text> {
  return z.custom<Text>((value) => typeof value === 'string' && holds(value));
}

export function withinLimits(quantity: Quantity): z.ZodInt {
  return z.int().min(LIMITS[quantity].min).max(LIMITS[quantity].max);
}

export const optionalText = z.string().nullable();

/** Milliseconds since 1970, as far as a `Date` goes. */
export const instant = z.number().min(0).max(8.64e15);

export const fault: z.ZodType<Fault> = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('connect'), reason: z.enum([...CONNECT_FAILURES, 'closed']) }),
  z.object({ kind: z.enum(['timeout', 'dropped']) }),
  z.object({ kind: z.literal('bad-reply'), reason: z.enum(BAD_REPLIES) }),
  z.object({ kind: z.literal('exception'), code: z.int() }),
]);
