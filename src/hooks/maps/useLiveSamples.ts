import { useEffect, useState } from 'react';
import { t } from '@/i18n';
import { wordingOfValue } from '@/i18n/describe-readings';
import { sizeOfType, type MapRow } from '@/maps/map-row';
import { slotOf } from '@/maps/map-source';
import { readingOf } from '@/points/decode';
import { readWords } from '@/services/library/maps.service';
import { sleep } from '@/utils/async';
import { useLiveEpoch } from '../useTask';

/** An address that is still being typed is not read. */
const SETTLE_MS = 300;

/** Null where the device refused them. */
type Words = readonly number[] | null | 'no-answer';

const placeOf = ({ table, address, type }: MapRow): string =>
  JSON.stringify({ table, address, count: sizeOfType(type) });

/**
 * Reads the registers of rows that are not saved yet, and gives a row's value in words.
 * `known` are words that have been read already.
 */
export function useLiveSamples(
  deviceId: string | undefined,
  rows: readonly MapRow[],
  known?: { row: MapRow; words: readonly number[] | null }
): (row: MapRow) => string {
  const epoch = useLiveEpoch();
  const knownPlace = known?.words ? placeOf(known.row) : null;
  const [read, setRead] = useState<Record<string, Words>>({});
  const wanted = [...new Set(rows.map(placeOf))].filter((place) => place !== knownPlace).join('\n');

  useEffect(() => {
    if (!deviceId || epoch === null || wanted === '') return;
    const controller = new AbortController();
    const { signal } = controller;
    const readEach = async (): Promise<void> => {
      for (const place of wanted.split('\n')) {
        const words = await readWords(deviceId, JSON.parse(place), signal).catch(
          () => 'no-answer' as const
        );
        if (signal.aborted) return;
        setRead((before) => ({ ...before, [place]: words }));
      }
    };
    sleep(SETTLE_MS, signal).then(readEach, () => {});
    return () => controller.abort();
  }, [deviceId, epoch, wanted]);

  return (row) => {
    const place = placeOf(row);
    const words = place === knownPlace ? known?.words : read[place];
    if (words === 'no-answer') return t.lists.noAnswer;
    return words === undefined
      ? t.lists.unread
      : wordingOfValue(readingOf(slotOf(row), words)).plain;
  };
}
