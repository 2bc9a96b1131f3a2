import type { FramingName, Target } from '@/modbus/target';

/** What makers use, the likeliest first. */
export const USUAL_PORTS = [502, 1502, 6607];
/** Where RS-485 bridges often pass serial frames through. */
export const BRIDGE = { port: 8899, framing: 'rtu' } as const;
export const WEB_PORTS = [80, 443];
/** A reserved ID, which some ABB loggers use all the same. */
export const ABB_LOGGER_UNIT = 254;
export const USUAL_UNITS = [1, 126, 71, 3, 2, 247, 100, 200, 240, ABB_LOGGER_UNIT, 255, 0];
/** Asked first, since each absent unit before them can hold a gateway's bus for seconds. */
export const LIKELIEST_UNITS = [1, 2, 3, 126, 71];
/** Where SMA and Kostal serve SunSpec while other units answer without it. */
export const SUNSPEC_UNITS = [126, 71];
/** Behind a serial gateway, every device takes a request to this unit. */
export const BROADCAST_UNIT = 0;
/** The IDs above this one are reserved. */
export const LAST_SERIAL_UNIT = 247;
/** The longest that a gateway holds its serial bus for a unit that does not reply. */
export const SLOWEST_BUS_MS = 3000;
/** How long a network or a gateway that falls silent is waited for. A phone roams in less. */
export const OUTAGE_PATIENCE_MS = 8000;
/** Outlasts the one to two seconds in which Huawei's dongle discards requests. */
export const USUAL_PAUSE_MS = 2500;
/** SolarEdge, Kostal, SMA, and Huawei on the inverter's own Wi-Fi. */
export const USUAL_COMBINATIONS = [
  { port: 1502, unitId: 1 },
  { port: 1502, unitId: 71 },
  { port: 502, unitId: 126 },
  { port: 6607, unitId: BROADCAST_UNIT, pauseMs: USUAL_PAUSE_MS },
];

export const otherFraming = ({ framing }: Target): FramingName =>
  framing === 'tcp' ? 'rtu' : 'tcp';
