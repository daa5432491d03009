import { statement } from '../../config/statement';

export const pingDatabase = statement<[], unknown>('select 1');
