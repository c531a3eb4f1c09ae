import { describe, expect, it } from 'vitest';

import { maskText } from './support';

const withOther = (name, text, language = 'en') =>
  maskText(text, { names: ['You', name], language });

describe('a name goes', () => {
  it.each([
    ['Will Turner', 'will you come, Will?', 'B you come, B?'],
    ['May', 'it may rain', 'it B rain'],
    ['William', 'thanks will', 'thanks B'],
    ['Mary-Jane O’Brien', "mary jane o'brien, maryjane, OBrien", 'B, B, B'],
    ['John F. Kennedy', 'John F. Kennedy got an F', 'B got an F'],
    ['MinJi', 'min ji, minji, Min-ji', 'B, B, B'],
    ['Min Ji Park', 'hey minji', 'hey B'],
    ['J', 'night J, just kidding', 'night B, just kidding'],
    ['M ❤️', "I'm here, M", "I'm here, B"],
    ['D.J. Cole', 'ask dj', 'ask B'],
    ['Jürgen Müller', 'Juergen Mueller, muller', 'B, B'],
    ['Søren Łukasz', 'soren and lukasz', 'B and B'],
    ['Işıl', 'IŞIL, isil, İşil', 'B, B, B'],
    ['Nguyễn Đức', 'duc oi', 'B oi'],
    ['𝓢𝓸𝓹𝓱𝓲𝓮', 'hi sophie', 'hi B'],
    ['Sophie', 'Ｓｏｐｈｉｅ, 𝐒𝐨𝐩𝐡𝐢𝐞, So\u200bphie, Sophie™', 'B, B, B, B™'],
    ['Sophie', '*Sophie* _sophie_ ~soph~ (sophie)😍sophie😍', '*B* B ~B~ (B)😍B😍'],
    ['Sophie', 'sophieちゃん、Sophie야', 'Bちゃん、B야'],
    ['Sam', "Sam's, sams, Sammie, samkins, saaaam, sammmyyy, samm", "B's, B, B, B, B, B, B"],
    ['Matthew', 'matty, Mattie, matts, maaatt', 'B, B, B, B'],
    ['Elizabeth', 'lizzy, Lizzie, eliza', 'B, B, B'],
    ['Andrew', 'andy and drew', 'B and B'],
    ['Alexandra', 'alexx, lexi', 'B, B'],
    ['Anna', 'annaaaa, annie, anniiie', 'B, B, B'],
    ['Jo', 'joooo, hi Joey', 'B, hi B'],
    ['Sam', 'Samantha, samuel', 'B, B'],
    ['Chris', 'Christopher! christina', 'B! B'],
    ['David Nicholas', 'hi Dave, hi Nick, nice', 'hi B, hi B, nice'],
    ['Наталья', 'привет, Наташа', 'привет, B'],
    ['さくら', 'さくちゃん、いくら？', 'Bちゃん、いくら？'],
    ['김서아', '서아야', 'B야'],
    ['سارا', 'سلام سارا\u200cجان', 'سلام B'],
    ['Kate', 'katie, katy', 'B, B'],
    ['Priya', 'priyaji', 'B'],
    ['Carlos', 'hola carlitos', 'hola B'],
    ['Pedro', 'oi pedrinho', 'oi B'],
    ['Sam Ito', '#teamsam @its.sam.again sam_1999 sam99 samito', 'B'],
    ['Alexandra Quill', 'alexquill, aquill, iloveyoualexandra, @alex.q', 'B, B, B, B'],
    ['cat9271', 'add cat9271, or just 9271', 'add B, or just B'],
    ['Tomek', 'idę z Tomkiem, daj Tomkowi', 'idę z B, daj B'],
    ['Оля', 'привет Оле, с Олей, Олечка', 'привет B, с B, B'],
    ['Павел', 'у Павла', 'у B'],
    ['Андрей', 'с Андреем, Андрея', 'с B, B'],
    ['Алёна', 'алена, Алёнушка', 'B, B'],
    ['Νίκος', 'ΝΙΚΟΣ, του Νίκου, Νίκο', 'B, του B, B'],
    ['أحمد', 'قل لاحمد وأَحْمَد', 'قل B'],
    ['דניאל', 'תגיד לדניאל', 'תגיד B'],
    ['प्रिया', 'प्रिया को, प्रियाला', 'B को, B'],
    ['김민지', '민징 뭐해 우리민지가', 'B 뭐해 우리B가'],
    ['김민지', '민지야'.normalize('NFD'), `B${'야'.normalize('NFD')}`],
    ['남궁민수', '민수야', 'B야'],
    ['준호오빠', '오빠 준호가', '오빠 B가'],
    ['민지님', '민지야', 'B야'],
    ['지훈이💕', '지훈아', 'B아'],
    ['김민지대리', '민지씨', 'B씨'],
    ['이 준', '준아 준비됐어? 이거 봐', 'B아 준비됐어? 이거 봐'],
    ['山田花子', '山田さんと花子', 'BさんとB'],
    ['山田花子', '花ちゃん、花が咲いた', 'Bちゃん、花が咲いた'],
    ['佐藤 健', '健くん、健は健康だね', 'Bくん、Bは健康だね'],
    ['佐々木さくら', 'サクラちゃん、ｻｸﾗ、佐々木さん', 'Bちゃん、B、Bさん'],
    ['ゆいちゃん', 'ゆいはちゃんと来る', 'Bはちゃんと来る'],
    ['𠮷田 翔', '𠮷田さん', 'Bさん'],
    ['林雅婷', '婷婷和小婷，林小姐在森林', 'B和B，B小姐在森林'],
    ['婷', '婷你吃飯了嗎', 'B你吃飯了嗎'],
    ['พี่สมชาย', 'พี่ครับ สมชายอยู่ไหน', 'พี่ครับ Bอยู่ไหน'],
    ['น้ำฝน', 'รักน้ำฝนนะ', 'รักBนะ'],
  ])('%s in "%s"', (name, text, masked) => {
    expect(withOther(name, text)).toBe(masked);
  });

  it.each([
    ['pl', 'Ola', 'kocham olę, daj oli', 'kocham B, daj B'],
    ['cs', 'Petr', 'ahoj petře', 'ahoj B'],
    ['fi', 'Anna', 'kerro annalle', 'kerro B'],
    ['tr', 'Ayşe', "ayşeye, Ayşe'nin", "B, B'nin"],
    ['nl', 'Benjamin', 'ik ben er, Ben', 'ik ben er, B'],
    ['es', 'María de la Cruz', 'la casa de María de la Cruz', 'la casa de B'],
  ])('in %s: %s in "%s"', (language, name, text, masked) => {
    expect(withOther(name, text, language)).toBe(masked);
  });
});

describe('an ordinary word stays', () => {
  it.each([
    ['Tim', 'Time flies, good times, timing'],
    ['Chris', 'merry Christmas'],
    ['Sam', 'my Samsung, a sample, sameee'],
    ['Mark', 'Market day, I marked it with a marker'],
    ['Martin', 'will you marry me'],
    ['Monica Hong', 'money, honey, on Monday'],
    ['Dan', 'dance, danger'],
    ['Jan', 'in January'],
    ['Don', "don't go"],
    ['Jo', 'joy, job, joke'],
    ['Al', 'all, also, alll'],
    ['Ann', 'planning is annoying'],
    ['Heather', 'the theee her herrr'],
    ['Simone Sheila', 'she has one'],
    ['Young', 'you, and You, youuu'],
    ['You Chen', 'thank you'],
    ['Sam from Work', 'a note from me'],
    ['Mary A Smith', 'a cat'],
    ['Sam 2', 'at 2'],
    ['❤️', 'night ❤️'],
    ['', 'anything at all'],
    ['Иван', 'на диване'],
    ['علي', 'السلام عليكم'],
    ['김민지', 'ㅋㅋㅋ 김밥 지금 먹자 ㅠㅠ'],
    ['나', '나중에 만나'],
    ['山田花子', '山に行く子供'],
  ])('beside %s: "%s"', (name, text) => {
    expect(withOther(name, text)).toBe(text);
  });

  it("is judged by the stop words of the chat's language", () => {
    expect(withOther('Carlos Constanza', 'con los niños', 'es')).toBe('con los niños');
  });
});

it('gives a shared family name to the person whose given name is beside it', () => {
  const names = ['Tom Reyes', 'Nina Reyes'];

  expect(maskText('Tom Reyes and Nina Reyes', { names })).toBe('A and B');
});

it("prefers one person's whole name to a piece of the other's", () => {
  expect(maskText('Alex, Alexandra', { names: ['Alex', 'Alexandra'] })).toBe('A, B');
});
