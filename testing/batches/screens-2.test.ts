import { describeBatch } from './batch';

describeBatch(2);
