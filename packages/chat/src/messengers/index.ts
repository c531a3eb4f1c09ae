import type { MessengerApp } from '../parsing/layout';
import { kakaoTalk } from './kakao';
import { line } from './line';
import { whatsApp } from './whatsapp';

export const MESSENGER_APPS: readonly MessengerApp[] = [whatsApp, kakaoTalk, line];
