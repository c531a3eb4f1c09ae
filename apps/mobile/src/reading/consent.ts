import type { ReadingMode } from '@warmread/contracts';

import type { Consent } from '../storage';

export const NO_CONSENT: Consent = {
  previewSeen: false,
  messagesPreviewSeen: false,
  agreedAt: null,
  defaultMode: 'full',
};

export type Previews = Pick<Consent, 'previewSeen' | 'messagesPreviewSeen'>;

export function afterPreview(seen: Previews, mode: ReadingMode): Previews {
  return { previewSeen: true, messagesPreviewSeen: seen.messagesPreviewSeen || mode === 'full' };
}

/** Nothing is sent before a preview, and no messages before a preview that showed messages. */
export function needsPreview(seen: Previews, mode: ReadingMode): boolean {
  return !(mode === 'full' ? seen.messagesPreviewSeen : seen.previewSeen);
}
