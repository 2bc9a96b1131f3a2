import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { useHistory } from '@/stores/history.store';
import { Notice } from '../Notice';

export function LossNotice(): ReactNode {
  return useHistory(({ hasLoss }) => hasLoss) && <Notice text={t.events.notStored} />;
}
