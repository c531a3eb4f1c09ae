import { fromBase64 } from '@exodus/bytes/base64.js';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

import { inBatches, type Progress } from '../progress';
import { Refusal } from '../refusal';

/** Hands over a file's bytes piece by piece, so that no step holds much memory or time. */
export type ByteStream = (take: (bytes: Uint8Array) => void, progress: Progress) => Promise<void>;

/** A multiple of 4, so that each piece is base64 by itself. */
const BASE64_PIECE = 32 * 1024;

function decodeBase64(piece: string): Uint8Array {
  try {
    return fromBase64(piece);
  } catch {
    throw new Refusal('unreadable');
  }
}

export function streamBase64(base64: string): ByteStream {
  return (take, progress) =>
    inBatches(
      base64.length,
      progress,
      (from, to) => take(decodeBase64(base64.slice(from, to))),
      BASE64_PIECE
    );
}

/** A file's bytes from one position up to another. */
export interface ByteRange {
  from: number;
  to: number;
}

export function byteLengthOf(base64: string): number {
  const padding = base64.slice(-2).split('=').length - 1;
  return Math.floor(((base64.length - padding) * 3) / 4);
}

/** Decodes only the given ranges, and joins them. */
export async function readBytes(
  base64: string,
  ranges: readonly ByteRange[],
  progress: Progress
): Promise<Uint8Array> {
  const bytes = new Uint8Array(ranges.reduce((size, { from, to }) => size + to - from, 0));
  let filled = 0;
  for (const range of ranges) {
    for (let from = range.from; from < range.to; from += BASE64_PIECE) {
      const to = Math.min(range.to, from + BASE64_PIECE);
      // Four characters spell three bytes, so a range may start and end inside such a group.
      const groups = decodeBase64(base64.slice(Math.floor(from / 3) * 4, Math.ceil(to / 3) * 4));
      bytes.set(groups.subarray(from % 3, (from % 3) + to - from), filled);
      filled += to - from;
      await progress.reach(filled / bytes.length);
    }
  }
  return bytes;
}

const LONE_CR = /\r(?!\n)/g;

/** A message may hold a lone CR, so CR ends lines only in a file where most lines end so. */
const endsLinesWithCr = (text: string) => text.split(LONE_CR).length > text.split('\n').length;

/** Macs decompose letters and web pages spread no-break spaces; either would hide a stamp. */
function tidy(lines: string): string {
  return lines.split('\u00a0').join(' ').normalize('NFC');
}

/** UTF-8 bytes as composed text whose lines end in LF or CRLF. */
export async function readText(stream: ByteStream, progress: Progress): Promise<string> {
  const decoder = new TextDecoder();
  const pieces: string[] = [];
  let unfinishedLine = '';
  let usesCr: boolean | undefined;
  await stream(bytes => {
    let piece = unfinishedLine + decoder.decode(bytes, { stream: true });
    usesCr ??= endsLinesWithCr(piece);
    if (usesCr) piece = piece.replace(LONE_CR, '\n');
    const cut = piece.lastIndexOf('\n') + 1 || piece.length;
    pieces.push(tidy(piece.slice(0, cut)));
    unfinishedLine = piece.slice(cut);
  }, progress);
  pieces.push(tidy(unfinishedLine + decoder.decode()));
  return pieces.join('');
}
