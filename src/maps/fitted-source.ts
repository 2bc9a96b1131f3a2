import { faultOf } from '@/modbus/errors';
import { readingOf, type PointReading } from '@/points/decode';
import { refusalOf } from '@/points/refusal';
import { isUnread } from '@/points/roles';
import type { Slot } from '@/points/slot';
import { slotSource } from '@/points/slot-source';
import type { PointReader, PointSource } from '@/points/source';
import type { FamilyRow, RegisterMap } from './family';
import { valuesIn } from './map-roles';

/** An installer may add a battery while the app is watching. */
const FIXED_ROWS_KEPT_MS = 5 * 60000;

/**
 * Reads only the rows for what a device has fitted, and its fixed rows seldom. The others come as
 * not implemented, so there is a reading for each row, in the rows' order.
 */
export function fittedSource(key: string, slots: readonly Slot[], map: RegisterMap): PointSource {
  return {
    key,
    open(limit) {
      const readers = new Map<string, PointReader>();
      const latest = new Map<string, PointReading>();
      let fixedReadAt = 0;

      const fittedRows = (): FamilyRow[] => {
        const valueOf = valuesIn([...latest.values()]);
        return map.rows.filter(({ isFitted }) => isFitted?.(valueOf) ?? true);
      };

      function readerOf(names: Set<string>): PointReader {
        const id = [...names].join();
        const chosen = slots.filter(({ path }) => names.has(path));
        const reader = readers.get(id) ?? slotSource(key, chosen, map).open(limit);
        readers.set(id, reader);
        return reader;
      }

      return {
        async read(read) {
          const keepsFixed = Math.abs(Date.now() - fixedReadAt) < FIXED_ROWS_KEPT_MS;
          const asked = new Set<string>();
          const isDue = ({ name, isFixed }: FamilyRow): boolean => {
            const kept = isFixed && keepsFixed && latest.get(name);
            return !asked.has(name) && (!kept || isUnread(kept));
          };
          // What one pass reads may show that more is fitted.
          for (;;) {
            const due = new Set(
              fittedRows()
                .filter(isDue)
                .map(({ name }) => name)
            );
            if (due.size === 0) break;
            const readings = await readerOf(due)
              .read(read)
              .catch((error: unknown) => {
                // A device that answered the first pass is silent only for these rows.
                if (asked.size === 0 || !refusalOf(faultOf(error))) throw error;
                return slots
                  .filter(({ path }) => due.has(path))
                  .map((slot) => readingOf(slot, null));
              });
            for (const reading of readings) {
              latest.set(reading.slot.path, reading);
              asked.add(reading.slot.path);
            }
          }
          if (!keepsFixed) fixedReadAt = Date.now();
          const fitted = new Map(fittedRows().map(({ name }) => [name, latest.get(name)]));
          return slots.map(
            (slot) =>
              fitted.get(slot.path) ?? {
                slot,
                words: null,
                sf: 0,
                value: { kind: 'not-implemented' },
              }
          );
        },
      };
    },
  };
}
