import type { Make } from './make';

export const sungrow: Make = { title: /^Sungrow/i, listsOnePhase: true };
