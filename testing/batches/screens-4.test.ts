import { describeBatch } from './batch';

describeBatch(4);
