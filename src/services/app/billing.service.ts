import { billing, type Billing, type Purchase } from '@/platform/billing';
import { useEnvironment } from '@/stores/environment.store';
import { saveEntitlement } from './settings.service';

/** Anything but a purchase leaves the stored entitlement as it is. */
export async function unlockPlus(how: keyof Billing): Promise<Purchase | { kind: 'offline' }> {
  if (!useEnvironment.getState().online) return { kind: 'offline' };
  const purchase = await billing[how]();
  if (purchase.kind === 'purchased') {
    const { purchaseId, token } = purchase;
    await saveEntitlement({ plus: true, purchaseId, unlockToken: token, verifiedAt: Date.now() });
  }
  return purchase;
}
