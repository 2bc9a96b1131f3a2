import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { hidesDownloadFolder } from '@/platform/folders';
import { Text } from './Text';

/** Stands beside a button that saves a file. */
export function FolderAdvice(): ReactNode {
  if (!hidesDownloadFolder()) return null;
  return (
    <Text variant="caption" tone="muted" centered>
      {t.lists.folderAdvice}
    </Text>
  );
}
