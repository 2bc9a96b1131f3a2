import { t } from '@/i18n';
import type { Billing } from '@/platform/billing';
import { unlockPlus } from '@/services/app/billing.service';
import { toast } from '@/stores/overlays.store';
import { useTask } from '../useTask';

export function usePurchase(): { isBusy: boolean; unlock(how: keyof Billing): void } {
  const task = useTask();
  return {
    isBusy: task.isRunning,
    unlock: (how) =>
      task.run(async () => {
        const purchase = await unlockPlus(how);
        if (purchase.kind === 'purchased') toast('success', t.upgrade.unlocked);
        else if (purchase.kind === 'error') toast('error', t.upgrade.failed(purchase.message));
        else toast('error', t.upgrade[purchase.kind]);
      }),
  };
}
