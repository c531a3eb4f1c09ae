export { FORMATS, type FormatName } from './formats';
export { generateChat } from './generateChat';
export type { ChatRecipe, InventedChat, InventedMessage } from './generateChat';
export type { Language } from './vocabulary';
export { writeExport, zipExport, type WrittenFile } from './writeExport';
