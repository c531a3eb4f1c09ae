import type { en } from '../en';
import type { Translated } from '../translations';
import { billing } from './billing';
import { general } from './general';
import { history } from './history';
import { importing } from './importing';
import { patterns } from './patterns';
import { reading } from './reading';
import { stats } from './stats';

export const ko: Translated<typeof en> = {
  ...general,
  ...importing,
  ...stats,
  patterns,
  ...reading,
  ...history,
  ...billing,
};
