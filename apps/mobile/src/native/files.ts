import type { ExportFile } from '@warmread/chat';

export interface ChatFile extends ExportFile {
  /** Deletes the app's own copies of the file. Never rejects, and is safe to call twice. */
  discard: () => Promise<void>;
}

export interface FileService {
  /** Opens the system's file chooser. Null when the user cancels; rejects when it fails. */
  pick: () => Promise<ChatFile | null>;
  /** The bundled sample chat. */
  sample: () => ChatFile;
}
