/** What makers use, the likeliest first. */
export const USUAL_PORTS = [502, 1502, 6607];
export const WEB_PORTS = [80, 443];
export const USUAL_UNITS = [1, 126, 71, 3, 2, 247, 100, 200, 240, 255, 0];
/** Where SMA and Kostal serve SunSpec while other units answer without it. */
export const SUNSPEC_UNITS = [126, 71];
/** Behind a serial gateway, every device takes a request to this unit. */
export const BROADCAST_UNIT = 0;
/** Outlasts the one to two seconds in which Huawei's dongle discards requests. */
export const USUAL_PAUSE_MS = 2500;
