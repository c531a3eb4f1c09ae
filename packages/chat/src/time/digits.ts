/** The zeros of Bengali, Devanagari, Persian, Arabic-Indic and ASCII digits. */
const ZEROS = [0x09e6, 0x0966, 0x06f0, 0x0660, 0x30];

const OTHER_DIGITS = '\\u0660-\\u0669\\u06f0-\\u06f9\\u0966-\\u096f\\u09e6-\\u09ef';
const OTHER_DIGIT = new RegExp(`[${OTHER_DIGITS}]`, 'g');

/** Pattern for a digit in any of those scripts. */
export const DIGIT = `[0-9${OTHER_DIGITS}]`;

/** From a digit's character code, that of 0 in the same script. */
export function zeroOf(code: number): number {
  return ZEROS.find(zero => code >= zero)!;
}

export function toAsciiDigits(text: string): string {
  return text.replace(OTHER_DIGIT, digit => {
    const code = digit.charCodeAt(0);
    return String(code - zeroOf(code));
  });
}
