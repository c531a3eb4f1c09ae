import type { MessengerApp } from '../../parsing/layout';
import { desktop } from './desktop';
import { phone } from './phone';
import { TITLES } from './phrases';

export const line: MessengerApp = {
  layouts: [phone, desktop],
  selfNames: [],
  titles: TITLES,
  ownEmoji: ['(emoji)'],
  exportsInParts: false,
};
