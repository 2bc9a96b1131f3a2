import { titleOf, type Identity } from '@/sunspec/identity';
import { fronius, froniusSymoHybrid } from './fronius';
import { kostal } from './kostal';
import type { Make } from './make';
import { sma, smaSmartEnergy } from './sma';
import { solaredge } from './solaredge';
import { sungrow } from './sungrow';

/** The first that matches counts. */
const MAKES: readonly Make[] = [
  froniusSymoHybrid,
  fronius,
  kostal,
  smaSmartEnergy,
  sma,
  solaredge,
  sungrow,
];

export const STANDARD_MAKE: Make = { title: /^/ };

export const makeOf = (identity: Identity): Make =>
  MAKES.find(({ title }) => title.test(titleOf(identity))) ?? STANDARD_MAKE;
