import { describe, expect, it } from 'vitest';

import cases from './cases.json';
import { maskText } from './support';

// A short chat's language is often unknown or misjudged, and masking must not depend on it.
describe.each(['en', 'und', 'ko'])('in a chat whose language is %s', language => {
  it.each(cases)('$about', ({ self, other, text, gone, kept }) => {
    const masked = maskText(text, { names: [self, other], language });

    for (const secret of gone) expect(masked.toLowerCase()).not.toContain(secret.toLowerCase());
    for (const piece of kept) expect(masked).toContain(piece);
  });
});
