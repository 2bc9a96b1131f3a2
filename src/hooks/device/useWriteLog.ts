import { useEffect, useState } from 'react';
import { loadWriteLog } from '@/services/write/write-log.service';
import { useWriteLogRevision } from '@/stores/writeLog.store';
import type { WriteLogEntry } from '@/types/write.types';
import { reportError } from '../useTask';

const FIRST_LIMIT = 100;

/** Loads the newest first and twice as many each time, so a long log opens at once. Null until then. */
export function useWriteLog(deviceId: string): {
  entries: WriteLogEntry[] | null;
  loadMore(): void;
} {
  const [entries, setEntries] = useState<WriteLogEntry[] | null>(null);
  const [limit, setLimit] = useState(FIRST_LIMIT);
  const revision = useWriteLogRevision();

  useEffect(() => {
    loadWriteLog(deviceId, limit, 0).then(setEntries, reportError);
  }, [deviceId, limit, revision]);

  // Damaged rows are left out, so a load that falls a little short may not be the whole log.
  const mayHaveMore = entries !== null && entries.length > limit / 2;
  return { entries, loadMore: () => mayHaveMore && setLimit(2 * limit) };
}
