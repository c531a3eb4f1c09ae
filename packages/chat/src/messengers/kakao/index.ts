import type { MessengerApp } from '../../parsing/layout';
import { brackets } from './brackets';
import { csv } from './csv';
import { phone, phoneWithoutDates } from './phone';
import { OWN_EMOJI, SELF_NAMES, TITLES } from './phrases';

export const kakaoTalk: MessengerApp = {
  layouts: [csv, phone, phoneWithoutDates, brackets],
  selfNames: SELF_NAMES,
  titles: TITLES,
  ownEmoji: OWN_EMOJI,
  exportsInParts: true,
};
