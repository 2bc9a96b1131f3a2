import type { Family } from '../family';
import { eastronSdm630 } from './eastron-sdm630';
import { goodweEt } from './goodwe-et';
import { huaweiSun2000 } from './huawei-sun2000';
import { sungrowSg } from './sungrow-sg';
import { sungrowSh } from './sungrow-sh';

/** In the order in which they are tried: the weakest test comes last. */
export const FAMILIES: readonly Family[] = [
  huaweiSun2000,
  sungrowSh,
  sungrowSg,
  goodweEt,
  eastronSdm630,
];

export const familyOf = (id: string | undefined): Family | undefined =>
  FAMILIES.find((family) => family.id === id);
