/** An iPhone puts one of these, by its language's direction, before whatever the app wrote. */
export const LEFT_TO_RIGHT = '\u200e';
export const RIGHT_TO_LEFT = '\u200f';
export const MARKS = [LEFT_TO_RIGHT, RIGHT_TO_LEFT];

export function isMark(character: string | undefined): boolean {
  return character === LEFT_TO_RIGHT || character === RIGHT_TO_LEFT;
}

/** Where the app writes left to right, the other mark came from an Arabic or Hebrew keyboard. */
export function marksOfApp(sample: readonly string[]): string[] {
  const isUsed = (mark: string) =>
    sample.some(line => line.startsWith(`${mark}[`)) || sample[0]?.includes(`: ${mark}`);
  return isUsed(LEFT_TO_RIGHT) && !isUsed(RIGHT_TO_LEFT) ? [LEFT_TO_RIGHT] : MARKS;
}
