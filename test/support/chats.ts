import { generateChat, writeExport } from '../../dev/exports';

export const NAMES = ['Mateo Lindqvist', 'Priyanka Oyelaran'];

export const invented = (recipe = {}) =>
  generateChat({
    messages: 400,
    days: 70,
    seed: 11,
    names: NAMES,
    endsAt: '2026-06-18T21:30',
    ...recipe,
  });

export const whatsApp = chat => writeExport(chat, 'whatsappAndroid');

/** Lines of `[time on 20 March 2026, sender, text]`. */
export function scripted(lines, names = NAMES) {
  const messages = lines.map(([time, sender, text]) => ({
    wall: Date.parse(`2026-03-20T${time}Z`) / 1000,
    sender,
    kind: 'text',
    text,
  }));
  return whatsApp({ names, messages });
}

export const PRIVATE_LINES = [
  'morning Priyanka',
  'hi Mateo, ring me on +1 202 555 0143',
  'the door code is zebra-quartz',
  'found it: https://example.com/place',
  'write to pri@example.com',
  'ok Bumble, see you there',
  '<b>bold</b> {{name}} $t(common.you)',
  'bring the marmalade',
  'which marmalade?',
  'the gooseberry one',
].map((text, index) => [`10:1${index}`, index % 2, text]);

export const privateChat = () => scripted(PRIVATE_LINES);
