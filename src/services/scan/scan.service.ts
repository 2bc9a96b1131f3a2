/** A survey ends with its epoch, so the lifecycle need not stop it. */
export const stopScan = (reason: string): void => void reason;
