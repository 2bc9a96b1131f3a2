import * as en from './en';

/** Every word that the app shows. Another language would fill the same type. */
export type Strings = typeof en;
export const t: Strings = en;
