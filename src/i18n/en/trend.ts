import { count } from './plural';

export const trend = {
  window: (minutes: number): string => `${minutes} min`,
  range: (lowest: string, highest: string): string => `${lowest} to ${highest}`,
  spoken: (minutes: number, range: string): string =>
    `Trend over ${count(minutes, 'minute')}: ${range}`,
};
