import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { XMLValidator } from 'fast-xml-parser';

import { filesIn, read } from './project';

registerDynamicLanguage({ kotlin, swift });

/** The parser marks a missing brace only by a leaf with no text. */
function faultyLines(node) {
  const isFault = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isFault ? [node.range().start.line + 1] : node.children().flatMap(faultyLines);
}

const faultsIn = (language, source) => faultyLines(parse(language, source).root());

describe.each([
  ['kotlin', filesIn('android/app/src', /\.kt$/)],
  ['swift', filesIn('ios/Warmread', /\.swift$/)],
])('%s', (language, sources) => {
  test.each(sources)('%s parses, and would not without its last brace', file => {
    const source = read(file);
    expect(faultsIn(language, source)).toEqual([]);
    expect(faultsIn(language, source.replace(/}([^}]*)$/, '$1'))).not.toEqual([]);
  });
});

test.each([
  ...filesIn('android/app/src', /\.xml$/),
  ...filesIn('ios/Warmread', /\.(plist|xcprivacy|storyboard)$/),
  ...filesIn('ios/Warmread.xcodeproj/xcshareddata', /\.xcscheme$/),
])('%s is well-formed XML', file => {
  expect(XMLValidator.validate(read(file))).toBe(true);
});
