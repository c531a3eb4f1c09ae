import JSZip from 'jszip';

import { FORMATS, type Fields, type FormatName } from './formats';
import type { InventedChat } from './generateChat';

export interface WrittenFile {
  name: string;
  bytes: Buffer;
}

const pad = (value: number) => String(value).padStart(2, '0');

function fieldsOf(wall: number): Fields {
  const date = new Date(wall * 1000);
  const [month, day, hour] = [date.getUTCMonth() + 1, date.getUTCDate(), date.getUTCHours()];
  return {
    year: date.getUTCFullYear(),
    month,
    day,
    weekday: date.getUTCDay(),
    hour12: hour % 12 || 12,
    isPm: hour >= 12,
    MM: pad(month),
    DD: pad(day),
    hh: pad(hour),
    mm: pad(date.getUTCMinutes()),
    ss: pad(date.getUTCSeconds()),
  };
}

/** The file that the chat's first person would get by exporting it. */
export function writeExport(
  { names, messages }: InventedChat,
  formatName: FormatName
): WrittenFile & { text: string } {
  const format = FORMATS[formatName];
  const lines = format.opening(names[1]);
  let lastDate = '';
  for (const { wall, sender, kind, text } of messages) {
    const at = fieldsOf(wall);
    const date = `${at.year}${at.MM}${at.DD}`;
    if (date !== lastDate) lines.push(...(format.dayLines?.(at) ?? []));
    lastDate = date;
    lines.push(format.message(at, names[sender], kind === 'text' ? text : format[kind]));
  }
  const text = lines.join(format.lineEnd) + format.lineEnd;
  return { name: format.fileName(names[1]), text, bytes: Buffer.from(text) };
}

/** The same file inside a zip, as WhatsApp and KakaoTalk share it. */
export async function zipExport({ name, bytes }: WrittenFile): Promise<WrittenFile> {
  const zip = new JSZip().file(name, bytes);
  return {
    name: name.replace(/\.\w+$/, '.zip'),
    bytes: await zip.generateAsync({ type: 'nodebuffer', compression: 'DEFLATE' }),
  };
}
