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
  // A page can be short of a damaged row, so only an empty one shows that the log has ended.
  const [pages, setPages] = useState<WriteLogEntry[][]>([]);
  const [last, setLast] = useState(0);
  const revision = useWriteLogRevision();

  useEffect(() => {
    loadWriteLog(deviceId, PAGE_SIZE, last * PAGE_SIZE).then(
      (page) => setPages((before) => [...before.slice(0, last), page]),
      reportError
    );
  }, [deviceId, last, revision]);

  return {
    entries: pages.length > 0 ? pages.flat() : null,
    loadMore: () => (pages[last]?.length ?? 0) > 0 && setLast(last + 1),
  };
}
