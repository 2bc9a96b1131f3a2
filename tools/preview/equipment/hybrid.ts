import { MapImage } from '../../stand-in/map-image';
import { drift, gridAt, type Equipment } from './simulation';

const BATTERY_WH = 9600;
const STRING_VOLTS = [412, 371];
/** It stands still between the requests of one poll, so that their figures add up. */
const ONE_POLL_SECONDS = 0.25;

/** A hybrid inverter without SunSpec. It serves Sungrow's SH map, low word first. */
export function hybrid(): Equipment {
  const image = new MapImage('sungrow-sh', {
    'Serial number': 'A2400000017',
    'Model code': 0x0e03,
    Firmware: 'SIMULATED_V1',
    Wiring: 1,
    State: 0x0040,
    'Energy imported': 2210.4,
    'Energy exported': 7032.9,
    'String 3 voltage': 6553.5,
    'String 3 current': 6553.5,
  });
  let charge = 64;
  let kilowattHours = 0;
  let movedAt: number | undefined;

  function advance(seconds: number, sinceRequest: number): void {
    if (movedAt !== undefined && sinceRequest < ONE_POLL_SECONDS) return;
    const elapsed = seconds - (movedAt ?? seconds);
    movedAt = seconds;
    const solar = Math.round(6600 + 700 * drift(seconds, 83));
    const load = Math.round(900 + 250 * drift(seconds, 37));
    const charging = charge < 100 ? Math.round(1500 + 200 * drift(seconds, 59)) : 0;
    const output = solar - charging;
    charge = Math.min(100, charge + (charging * elapsed) / 36 / BATTERY_WH);
    kilowattHours += (solar * elapsed) / 3.6e6;
    const grid = gridAt(seconds);
    image.put({
      'AC power': output,
      'Solar power': solar,
      'Load power': load,
      'Grid power': output - load,
      'Battery power': -charging,
      'Battery charge': charge.toFixed(1),
      'Battery voltage': 402.5,
      'Energy today': (21.4 + kilowattHours).toFixed(1),
      'Energy total': (12840.6 + kilowattHours).toFixed(1),
      Frequency: grid.hertz.toFixed(2),
      Temperature: (41 + drift(seconds, 300)).toFixed(1),
    });
    grid.volts.forEach((volts, index) =>
      image.put({
        [`Voltage L${index + 1}`]: volts.toFixed(1),
        [`Current L${index + 1}`]: (output / 3 / volts).toFixed(1),
      })
    );
    STRING_VOLTS.forEach((volts, index) =>
      image.put({
        [`String ${index + 1} voltage`]: volts,
        [`String ${index + 1} current`]: (solar / 2 / volts).toFixed(1),
      })
    );
  }

  return { registers: image, advance };
}
