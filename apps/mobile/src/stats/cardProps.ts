import type { Analysis } from '../storage';

export interface CardProps {
  analysis: Analysis;
  /** What the other person is called. */
  name: string;
}
