import { vi } from 'vitest';

/** A WhatsApp export. With the default days, day and month can't be swapped. */
export function chatText({ names = ['Maya', 'Jonas'], count = 12, days = [20, 21] } = {}) {
  return Array.from({ length: count }, (_, index) => {
    const day = String(days[Math.floor((index * days.length) / count)]).padStart(2, '0');
    const sender = names[index % names.length];
    return `${day}/03/2026, 10:${10 + index} - ${sender}: lighthouse picnic ${index}? 😀`;
  }).join('\n');
}

export function chatFile(text = chatText(), name = 'chat.txt') {
  const bytes = Buffer.from(text);
  return {
    name,
    size: () => Promise.resolve(bytes.length),
    readBase64: () => Promise.resolve(bytes.toString('base64')),
    discard: vi.fn(() => Promise.resolve()),
  };
}
