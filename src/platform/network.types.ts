import type { Subnet } from '@/discovery/subnet';

export interface NetworkState {
  /** Wi-Fi without internet counts as online. */
  online: boolean;
  wifi: Subnet | null;
  /** Changes when the phone's network does, and not with signal strength. */
  fingerprint: string;
}
