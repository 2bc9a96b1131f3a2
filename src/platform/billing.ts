export type Purchase =
  | { kind: 'purchased'; purchaseId: string; token: string }
  | { kind: 'cancelled' }
  | { kind: 'error'; message: string };

/** The app store's side of the plus unlock. */
export interface Billing {
  buyPlus(): Promise<Purchase>;
  restore(): Promise<Purchase>;
}

const LOCAL_PURCHASE: Purchase = { kind: 'purchased', purchaseId: 'local', token: 'local-plus' };

/** The local version: it takes no payment, contacts nobody and grants a fixed token. */
export const billing: Billing = {
  buyPlus: () => Promise.resolve(LOCAL_PURCHASE),
  restore: () => Promise.resolve(LOCAL_PURCHASE),
};
