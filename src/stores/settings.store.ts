import { create } from 'zustand';
import { DEFAULTS } from '@/discovery/input';
import type { Entitlement, ModelViewChoices, Settings } from '@/types/settings.types';

export const useSettings = create<Settings>(() => ({ ...DEFAULTS, appearance: 'system' }));

export const useModelViewChoices = create<ModelViewChoices>(() => ({
  isPolling: false,
  hidesUnimplemented: false,
  searches: {},
}));

export const useEntitlement = create<Entitlement>(() => ({
  plus: false,
  purchaseId: null,
  unlockToken: null,
  verifiedAt: null,
}));
