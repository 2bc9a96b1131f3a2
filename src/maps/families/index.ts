import type { Identity } from '@/sunspec/identity';
import type { Family } from '../family';
import { eastronSdm630 } from './eastron-sdm630';
import { goodweEt } from './goodwe-et';
import { huaweiSun2000 } from './huawei-sun2000';
import { solaredgeBattery } from './solaredge-battery';
import { sungrowSg } from './sungrow-sg';
import { sungrowSh } from './sungrow-sh';
import { victronGx } from './victron-gx';

/** The maps of whole devices, in the order in which they are tried: the weakest test comes last. */
export const FAMILIES: readonly Family[] = [
  huaweiSun2000,
  sungrowSh,
  sungrowSg,
  goodweEt,
  victronGx,
  eastronSdm630,
];

/** The rest only add to a SunSpec device, and say nothing of who it is. */
const ALL_FAMILIES: readonly Family[] = [...FAMILIES, solaredgeBattery];

export const familyOf = (id: string | undefined): Family | undefined =>
  ALL_FAMILIES.find((family) => family.id === id);

/** The maps to try on a SunSpec device. Most makers have none, and cost no request. */
export const familiesBeside = ({ manufacturer }: Pick<Identity, 'manufacturer'>): Family[] =>
  ALL_FAMILIES.filter(({ besideSunSpec }) => besideSunSpec?.test(manufacturer ?? ''));
