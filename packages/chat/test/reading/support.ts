import { readFileSync } from 'node:fs';

import JSZip from 'jszip';

import { computeStats, KIND, readExport, Refusal } from '../../src';

const EXPORTS = new URL('../exports/', import.meta.url);

/** The invented exports, each with its bytes and expected answer. */
export const CASES = ['whatsapp', 'line', 'kakao'].flatMap(folder => {
  const read = name => readFileSync(new URL(`${folder}/${name}`, EXPORTS));
  return Object.entries(JSON.parse(read('expected.json').toString())).map(([name, expected]) => ({
    id: `${folder}/${name}`,
    name,
    bytes: read(name),
    expected,
  }));
});

export function fileOf(content, name = 'chat.txt') {
  const bytes = Buffer.from(content);
  return { name, size: async () => bytes.length, readBase64: async () => bytes.toString('base64') };
}

export const read = (content, name, options) => readExport([fileOf(content, name)], options);

export function readCase(id, options) {
  const { bytes, name } = CASES.find(candidate => candidate.id === id);
  return read(bytes, name, options);
}

export function zipOf(entries, compression = 'DEFLATE') {
  const zip = new JSZip();
  for (const [name, content] of Object.entries(entries)) zip.file(name, content);
  return zip.generateAsync({ type: 'nodebuffer', compression });
}

/** The refusal's code, or null if the chat opened. Any other error is passed on. */
export function refusalOf(reading) {
  return reading.then(
    () => null,
    error => (error instanceof Refusal ? error.code : Promise.reject(error))
  );
}

export function messagesOf({ names, messages }) {
  return Array.from({ length: messages.count }, (_, index) => ({
    at: new Date(messages.wall[index] * 1000).toISOString().slice(0, 19),
    name: names[messages.sender[index]],
    kind: Object.keys(KIND)[messages.kind[index]],
    text: messages.textAt(index),
  }));
}

/** All that the app shows of a chat. */
export function resultOf(chat) {
  const { messenger, names, firstMessageAt, lastMessageAt, skipped, calls, tally } = chat;
  const stats = computeStats(chat, 0);
  return { messenger, names, firstMessageAt, lastMessageAt, skipped, calls, tally, stats };
}
