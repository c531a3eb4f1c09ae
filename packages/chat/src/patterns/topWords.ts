/** `topWords` resolves to a `BySide` of these: up to ten each, most used first. Never stored. */
export interface WordCount {
  word: string;
  count: number;
}
