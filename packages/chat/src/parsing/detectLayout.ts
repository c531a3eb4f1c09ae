import { MIN_MESSAGES } from '@warmread/contracts';

import { MESSENGER_APPS } from '../messengers';
import type { Layout, MessengerApp } from './layout';
import { HEAD_LENGTH } from './lines';

export interface Detected {
  app: MessengerApp;
  layout: Layout;
  sample: readonly string[];
}

const OPENING_SIZE = 8 * 1024;
const WINDOW_SIZE = 1024;
const WINDOWS = 16;

/** All lines of a short text; of a long one, its opening and evenly spread windows. CRs stay. */
function sampleLines(text: string): string[] {
  const stride = Math.floor((text.length - OPENING_SIZE) / WINDOWS);
  const isShort = stride <= WINDOW_SIZE;
  let lines = (isShort ? text : text.slice(0, OPENING_SIZE)).split('\n');
  for (let index = 0; index < WINDOWS && !isShort; index++) {
    const start = OPENING_SIZE + index * stride;
    const window = text.slice(start, start + WINDOW_SIZE);
    lines = lines.concat(window.split('\n').slice(1));
  }
  return lines.map(line => line.slice(line.startsWith('\ufeff') ? 1 : 0, HEAD_LENGTH));
}

/**
 * Finds a text's layout from its content; null if it is no chat. Pasted lines can only follow a
 * real one, so the messenger is the one whose lines come first. Among its layouts, most lines win.
 */
export function detectLayout(text: string): Detected | null {
  const sample = sampleLines(text);
  const fits = MESSENGER_APPS.flatMap(app =>
    app.layouts.map(layout => ({ app, layout, lines: layout.findMessageLines(sample) }))
  );
  const enough = Math.min(MIN_MESSAGES, Math.max(...fits.map(fit => fit.lines.length)));
  if (enough === 0) return null;

  const candidates = fits.filter(fit => fit.lines.length >= enough);
  const { app } = candidates.reduce((a, b) => (b.lines[0]! < a.lines[0]! ? b : a));
  const { layout } = candidates
    .filter(fit => fit.app === app)
    .reduce((a, b) => (b.lines.length > a.lines.length ? b : a));
  return { app, layout, sample };
}
