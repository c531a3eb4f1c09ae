import type { Patterns } from '@warmread/chat';

export interface CardProps {
  patterns: Patterns;
  /** What the other person is called. */
  name: string;
}
