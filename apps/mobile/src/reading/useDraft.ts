import { buildReadingRequest, maskRecentMessages, type MaskedMessage } from '@warmread/chat';
import type { ReadingMode, ReadingRequest } from '@warmread/contracts';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useStore } from 'zustand';

import type { AnalysisView } from '../history';
import { useWording } from '../i18n';
import { useOpenChat } from '../importing';
import { useRuntime } from '../services';
import { ownerOf } from '../storage';
import { useLatestAttempt, useSendReading } from './attempts';
import { afterPreview, needsPreview, type Previews } from './consent';
import { namesToHide } from './namesToHide';

/** A reading that the user is about to ask for. */
export interface Draft {
  name: string;
  mode: ReadingMode;
  /** What the preview shows and `send` sends. Null when the mode needs messages that are gone. */
  request: ReadingRequest | null;
  /** The recent messages, left-out ones included. */
  messages: readonly MaskedMessage[];
  leftOut: readonly string[];
  needsPreview: boolean;
  /** Without the store's proof, a subscriber would get a free reading that stays locked. */
  needsProof: boolean;
  setMode: (mode: ReadingMode) => void;
  toggle: (message: MaskedMessage) => void;
  markPreviewed: () => void;
  /** Stores the consent and sends, once. */
  send: () => void;
}

export function useDraft(
  view: AnalysisView,
  onSent: (readingId: string) => void,
  suggestedMode?: ReadingMode
): Draft {
  const { analysis, person, name } = view;
  const { services, prefs, consent, history, subscription } = useRuntime();
  const { language } = useWording();
  const [mode, setMode] = useState(suggestedMode ?? consent.getState().defaultMode);
  const [previews, setPreviews] = useState<Previews>(consent.getState);
  const [leftOut, setLeftOut] = useState(view.leftOut);
  const sent = useRef(false);
  const attempt = useLatestAttempt(analysis);
  const sendReading = useSendReading(analysis);

  const { isPremium } = useStore(subscription.entitlement);
  const proof = useStore(subscription.proof);
  useEffect(() => void subscription.refresh(), [subscription]);

  const openChat = useOpenChat(analysis);
  const messages = useMemo(
    () => (openChat ? maskRecentMessages({ ...openChat, names: namesToHide(person) }) : []),
    [openChat, person]
  );

  const ids = { installId: prefs.getState().installId, subscriberId: proof?.subscriberId };
  const request =
    mode === 'full' && !openChat
      ? null
      : buildReadingRequest({ ...ids, mode, analysis, messages, leftOut });

  return {
    name,
    mode,
    request,
    messages,
    leftOut,
    needsPreview: needsPreview(previews, mode),
    needsProof: isPremium && !proof,
    setMode,

    toggle({ key }) {
      const keys = leftOut.includes(key)
        ? leftOut.filter(other => other !== key)
        : [...leftOut, key];
      setLeftOut(keys);
      void history.saveLeftOut(ownerOf(analysis), keys);
    },

    markPreviewed: () => setPreviews(afterPreview(previews, mode)),

    send() {
      if (sent.current || !request || needsPreview(previews, mode)) return;
      sent.current = true;
      // A mode that the app suggested is for this once.
      const defaultMode = mode === suggestedMode ? consent.getState().defaultMode : mode;
      consent.setState({ ...previews, agreedAt: services.now().toISOString(), defaultMode });
      // Asking again for what failed is a retry, in case only the reply was lost.
      const failed = attempt?.status === 'error' ? attempt.variables : undefined;
      const idempotencyKey =
        failed && JSON.stringify(failed.request) === JSON.stringify(request)
          ? failed.idempotencyKey
          : services.newId();
      sendReading({ request, idempotencyKey, language, proof });
      onSent(idempotencyKey);
    },
  };
}
