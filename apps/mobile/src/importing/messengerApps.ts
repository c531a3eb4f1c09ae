import type { Messenger } from '@warmread/contracts';

export const MESSENGER_APPS = ['whatsapp', 'line', 'kakao'] as const;
export type MessengerApp = (typeof MESSENGER_APPS)[number];

/** A KakaoTalk layout doesn't prove a platform, so screens name only the app. */
export function appOf(messenger: Messenger): MessengerApp {
  return messenger === 'whatsapp' || messenger === 'line' ? messenger : 'kakao';
}
