import type { MessengerApp } from '../../parsing/layout';
import { anyOf } from '../../parsing/patterns';
import { android, bracketed, oldIphone } from './layouts';
import { ENCRYPTION } from './phrases';

export const whatsApp: MessengerApp = {
  layouts: [android, bracketed, oldIphone],
  selfNames: ['You'],
  titles: [
    // An iPhone files its encryption notice under the other person's name.
    new RegExp(`^\\[.+?\\] (.+): .*${anyOf(ENCRYPTION)}`),
    /^与(.+)的 WhatsApp/,
    // In the other languages, the name comes last.
    /^\D*WhatsApp(.+)$/,
  ],
  ownEmoji: [],
  exportsInParts: false,
};
