import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { hidesDownloadFolder } from '@/platform/folders';
import { Text } from './Text';

/** Stands beside a button that saves a file. */
export function FolderAdvice({ centered }: { centered?: boolean }): ReactNode {
  if (!hidesDownloadFolder()) return null;
  return (
    <Text variant="caption" tone="muted" centered={centered}>
      {t.lists.folderAdvice}
    </Text>
  );
}
