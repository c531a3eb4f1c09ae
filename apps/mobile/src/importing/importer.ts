import { Refusal, type Chat, type Sender } from '@warmread/chat';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ChatFile, FileService } from '../native';
import type { Analysis, History, Person } from '../storage';
import { analyze } from './analyze';
import { breathe, throwIfAborted } from './breathe';
import { alsoKnownAs, namesOf, newPerson, withFields, type Participants } from './participants';
import { loadPeople } from './people';
import { readFiles, type ReadChat } from './readFiles';

export type ImportState =
  | { step: 'idle' }
  | { step: 'reading'; percent: number }
  | { step: 'refused'; refusal: Refusal }
  | { step: 'confirming'; read: ReadChat; people: Person[]; saving: boolean }
  | { step: 'done'; analysisId: string };

/** The one chat whose messages are in memory. */
export interface OpenChat {
  analysisId: string;
  chat: Chat;
  self: Sender;
}

/** Takes one export at a time from its files to an Analysis. */
export interface Importer {
  state: StoreApi<ImportState>;
  openChat: StoreApi<OpenChat | null>;
  /** Whether Participant confirm holds typed text, which a new import would lose. */
  typing: StoreApi<boolean>;
  /** Replaces any import under way. */
  start: (files: readonly ChatFile[]) => Promise<void>;
  startSample: () => Promise<void>;
  confirm: (chat: Chat, participants: Participants) => Promise<void>;
  /** Stops the import under way, and lets go of what it read. */
  cancel: () => void;
  rereadSample: (analysis: Analysis) => Promise<OpenChat>;
  /** Lets go of the open chat if its Analysis is gone. */
  forgetDeleted: () => Promise<void>;
}

interface ImporterOptions {
  history: History;
  files: FileService;
  now: () => Date;
  newId: () => string;
}

const refused = (error: unknown): ImportState => ({
  step: 'refused',
  refusal: error instanceof Refusal ? error : new Refusal('unreadable'),
});

/** An export with the date order and the "me" that its Analysis was saved with. */
function asConfirmed(analysis: Analysis, read: ReadChat): OpenChat {
  const chat = read.swapped?.guessedDateOrder === analysis.dateOrder ? read.swapped : read.chat;
  return { analysisId: analysis.id, chat, self: chat.names[0] === analysis.selfName ? 0 : 1 };
}

export function createImporter({ history, files, now, newId }: ImporterOptions): Importer {
  const state = createStore<ImportState>(() => ({ step: 'idle' }));
  const openChat = createStore<OpenChat | null>(() => null);
  let running = new AbortController();

  /** Ends the step under way and runs another. A failure is a refusal, never an endless wait. */
  async function run(
    during: ImportState,
    step: (signal: AbortSignal) => Promise<ImportState>
  ): Promise<void> {
    running.abort();
    const { signal } = (running = new AbortController());
    state.setState(during, true);
    const outcome = await step(signal).catch(refused);
    if (!signal.aborted) state.setState(outcome, true);
  }

  function hold(analysis: Analysis, read: ReadChat): ImportState {
    openChat.setState(asConfirmed(analysis, read), true);
    return { step: 'done', analysisId: analysis.id };
  }

  async function save(
    chat: Chat,
    self: Sender,
    person: Person | null,
    signal: AbortSignal
  ): Promise<ImportState> {
    const record = { id: newId(), personId: person?.id ?? null, createdAt: now().toISOString() };
    const analysis = await analyze(chat, self, record, () => breathe(signal));
    throwIfAborted(signal);
    await history.saveAnalysis(analysis, person);
    return hold(analysis, { chat, swapped: null });
  }

  const open = (chatFiles: readonly ChatFile[], isSample: boolean): Promise<void> =>
    run({ step: 'reading', percent: 0 }, async signal => {
      const read = await readFiles(chatFiles, progress => {
        throwIfAborted(signal);
        state.setState({ step: 'reading', percent: Math.floor(progress * 100) }, true);
        return breathe(signal);
      });
      const [known] = await history.analyses({ fingerprint: read.chat.fingerprint }, 1);
      throwIfAborted(signal);
      if (known) return hold(known, read);
      if (isSample) return save(read.chat, read.chat.exporter ?? 0, null, signal);
      return { step: 'confirming', read, people: await loadPeople(history), saving: false };
    });

  return {
    state,
    openChat,
    typing: createStore(() => false),
    start: chatFiles => open(chatFiles, false),
    startSample: () => open([files.sample()], true),

    async confirm(chat, { self, person, ...fields }) {
      const waiting = state.getState();
      if (waiting.step !== 'confirming' || waiting.saving) return;
      const names = namesOf(chat, self);
      const linked = person
        ? alsoKnownAs(person, names)
        : newPerson(newId(), now().toISOString(), names);
      await run({ ...waiting, saving: true }, signal =>
        save(chat, self, withFields(linked, fields), signal)
      );
    },

    cancel() {
      running.abort();
      state.setState({ step: 'idle' }, true);
    },

    rereadSample: async analysis => asConfirmed(analysis, await readFiles([files.sample()])),

    async forgetDeleted() {
      const held = openChat.getState();
      if (!held) return;
      const [analysis] = await history.analyses({ id: held.analysisId });
      if (!analysis) openChat.setState(chat => (chat === held ? null : chat), true);
    },
  };
}
