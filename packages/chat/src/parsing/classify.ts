import type { Page } from './layout';
import { TEXT, type Markers, type Verdict } from './markers';
import { createSieve, type Span } from './sieve';

/** A record that has been read to its end but not yet classified. */
export interface Draft extends Span {
  lineStart: number;
  time: number;
  name: number;
  quoted: boolean;
}

const NO_TAGS = { opens: [], ends: [] };

/** Makes a function that narrows a draft to what was typed, and says what the record is. */
export function createClassifier(
  { text, names }: Page,
  { rules, tags = NO_TAGS }: Markers
): (draft: Draft) => Verdict {
  const sieve = createSieve(text, [...rules, tags]);
  const tagBit = 1 << rules.length;

  function dropTags(draft: Draft): void {
    const body = text.slice(draft.start, draft.end);
    const opening = tags.opens.find(tag => body.startsWith(tag)) ?? '';
    const closing = tags.ends.find(tag => body.endsWith(tag)) ?? '';
    draft.start += opening.length;
    draft.end = Math.max(draft.start, draft.end - closing.length);
  }

  function applyRules(draft: Draft, due: number): Verdict {
    const body = text.slice(draft.start, draft.end);
    const context = { name: names[draft.name]!, lead: text[draft.lineStart]! };
    for (let index = 0; index < rules.length; index++) {
      const verdict = due & (1 << index) ? rules[index]!.read(body, context) : null;
      if (verdict) return verdict;
    }
    return TEXT;
  }

  return draft => {
    let due = sieve(draft);
    if (due === 0) return TEXT;
    if (due & tagBit) {
      dropTags(draft);
      due = sieve(draft);
    }
    return applyRules(draft, due);
  };
}
