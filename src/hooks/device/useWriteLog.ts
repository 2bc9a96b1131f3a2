import { useEffect, useState } from 'react';
import { loadWriteLog } from '@/services/device/write-log.service';
import { useWriteLogRevision } from '@/stores/writeLog.store';
import type { WriteLogEntry } from '@/types/write.types';
import { reportError } from '../useTask';

const PAGE_SIZE = 100;

/** Loads page by page, so that a long log opens as fast as a short one. Null before the first. */
export function useWriteLog(deviceId: string): {
  entries: WriteLogEntry[] | null;
  loadMore(): void;
} {
  const [entries, setEntries] = useState<WriteLogEntry[] | null>(null);
  const [offset, setOffset] = useState(0);
  const revision = useWriteLogRevision();

  useEffect(() => {
    loadWriteLog(deviceId, PAGE_SIZE, offset).then(
      (page) => setEntries((before) => [...(before ?? []).slice(0, offset), ...page]),
      reportError
    );
  }, [deviceId, offset, revision]);

  return {
    entries,
    loadMore: () => entries?.length === offset + PAGE_SIZE && setOffset(entries.length),
  };
}
