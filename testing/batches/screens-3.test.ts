import { describeBatch } from './batch';

describeBatch(3);
