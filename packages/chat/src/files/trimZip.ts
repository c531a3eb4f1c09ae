import { utf8toStringLoose } from '@exodus/bytes/utf8.js';

import type { Progress } from '../progress';
import { Refusal } from '../refusal';
import { byteLengthOf, readBytes, type ByteRange } from './decode';
import { isTextEntry } from './fileNames';

/** The record that closes a zip: its signature, its size and where its fields lie. */
const END = { signature: 0x06054b50, size: 22, counts: [8, 10], listSize: 12, listStart: 16 };
/** The same for an entry in the zip's list of contents, its central directory. */
const ITEM = { signature: 0x02014b50, size: 46, lengths: [28, 30, 32], start: 42 };

const LONGEST_COMMENT = 0xffff;

interface Item {
  /** Its part of the list of contents. */
  bytes: Uint8Array;
  name: string;
  /** Where its header and data lie in the zip. */
  start: number;
}

const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** The closing record with any comment after it. A zip that has none was cut short. */
async function readEnd(base64: string, progress: Progress): Promise<Uint8Array> {
  const to = byteLengthOf(base64);
  const from = Math.max(0, to - END.size - LONGEST_COMMENT);
  const tail = await readBytes(base64, [{ from, to }], progress);
  const view = viewOf(tail);
  for (let at = tail.length - END.size; at >= 0; at--) {
    if (view.getUint32(at, true) === END.signature) return tail.subarray(at);
  }
  throw new Refusal('unreadable');
}

function parseItems(list: Uint8Array): Item[] {
  const view = viewOf(list);
  const items: Item[] = [];
  let at = 0;
  while (at + ITEM.size <= list.length && view.getUint32(at, true) === ITEM.signature) {
    const [name, extra, comment] = ITEM.lengths.map(field => view.getUint16(at + field, true));
    const bytes = list.subarray(at, at + ITEM.size + name! + extra! + comment!);
    items.push({
      bytes,
      name: utf8toStringLoose(bytes.subarray(ITEM.size, ITEM.size + name!)),
      start: view.getUint32(at + ITEM.start, true),
    });
    at += bytes.length;
  }
  return items;
}

/** An entry reaches up to the next one in the file, and the last one up to the list. */
function rangesOf(kept: readonly Item[], all: readonly Item[], listStart: number): ByteRange[] {
  const starts = all.map(item => item.start).sort((a, b) => a - b);
  const ends = new Map(starts.map((start, index) => [start, starts[index + 1] ?? listStart]));
  // Entries that share their data would make the copy larger than the zip.
  if (ends.size < starts.length) throw new Refusal('unreadable');
  return kept.map(({ start }) => ({ from: start, to: ends.get(start)! }));
}

/** The list and the closing record of a zip that holds only these entries, side by side. */
function relist(kept: readonly Item[], ranges: readonly ByteRange[], end: Uint8Array): Uint8Array {
  const listSize = kept.reduce((size, item) => size + item.bytes.length, 0);
  const bytes = new Uint8Array(listSize + end.length);
  const view = viewOf(bytes);
  let at = 0;
  let start = 0;
  kept.forEach((item, index) => {
    bytes.set(item.bytes, at);
    view.setUint32(at + ITEM.start, start, true);
    at += item.bytes.length;
    start += ranges[index]!.to - ranges[index]!.from;
  });
  bytes.set(end, at);
  END.counts.forEach(field => view.setUint16(at + field, kept.length, true));
  view.setUint32(at + END.listSize, listSize, true);
  view.setUint32(at + END.listStart, start, true);
  return bytes;
}

/**
 * A zip's bytes with only its text entries left. jszip passes over every byte that it is given
 * without a pause, which for media would take Hermes seconds. This way they aren't even decoded.
 */
export async function trimZip(base64: string, progress: Progress): Promise<Uint8Array> {
  const listing = progress.part(0, 0);
  const end = await readEnd(base64, listing);
  const from = viewOf(end).getUint32(END.listStart, true);
  const to = from + viewOf(end).getUint32(END.listSize, true);
  const size = byteLengthOf(base64);
  const items = to <= size ? parseItems(await readBytes(base64, [{ from, to }], listing)) : [];

  // Positions that make no sense are ZIP64's or damaged, and jszip can tell which.
  if (items.length === 0 || items.some(item => item.start >= from)) {
    return readBytes(base64, [{ from: 0, to: size }], progress);
  }
  const kept = items.filter(item => isTextEntry(item.name));
  const ranges = rangesOf(kept, items, from);
  const entries = await readBytes(base64, ranges, progress);
  const closing = relist(kept, ranges, end);
  const zip = new Uint8Array(entries.length + closing.length);
  zip.set(entries);
  zip.set(closing, entries.length);
  return zip;
}
