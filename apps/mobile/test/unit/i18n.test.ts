import { describe, expect, it, onTestFinished } from 'vitest';

import { en } from '../../src/i18n/en';
import { ja } from '../../src/i18n/ja';
import { ko } from '../../src/i18n/ko';
import { LANGUAGES, resolveLocale } from '../../src/i18n/languages';
import { createLocalization } from '../../src/i18n/localization';

const onDevice = (tag, uses24HourClock = true) =>
  createLocalization(
    null,
    { languageTags: () => [tag], uses24HourClock: () => uses24HourClock },
    () => new Date(2026, 3, 1, 12)
  );

/** Each text's placeholders by its key. Singular forms exist only in English. */
function placeholders(texts) {
  if (typeof texts === 'string') return new Set(texts.match(/(?<=\{\{)\w+/g));
  return Object.fromEntries(
    Object.entries(texts)
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, text]) => [key, placeholders(text)])
  );
}

describe('languages', () => {
  it.each([
    [null, ['ko-KR', 'en-US'], 'ko', 'ko-KR'],
    [null, ['de-DE', 'ja-JP'], 'ja', 'de-DE'],
    [null, ['kok-IN'], 'en', 'kok-IN'],
    [null, [], 'en', 'en'],
    ['en', ['ko-KR', 'en-GB'], 'en', 'en-GB'],
    ['ja', ['en-US'], 'ja', 'ja'],
  ])(
    'with %s chosen on a device in %j, words are %s and formats %s',
    (chosen, tags, language, formatTag) => {
      expect(resolveLocale(chosen, tags)).toEqual({ language, formatTag });
    }
  );

  it.each(Object.entries({ ko, ja }))('%s has the keys and placeholders of English', (_, texts) => {
    expect(placeholders(texts)).toEqual(placeholders(en));
  });

  it.each(LANGUAGES)('%s shows a name as typed', language => {
    const { t } = onDevice(language).i18n;
    const around = t('delete.person', { name: 'NAME' }).split('NAME');
    for (const name of [
      '{{braces}}',
      '{{name}}',
      '$t(common.cancel)',
      '<b>Jo & "Al"</b>',
      '$& $1',
    ]) {
      expect(t('delete.person', { name })).toBe(around.join(name));
    }
  });

  it('counts in every language without Intl.PluralRules, which Hermes lacks', () => {
    const counted = () =>
      LANGUAGES.flatMap(language =>
        [0, 1, 2].map(count => onDevice(language).i18n.t('delete.readings', { count }))
      );
    const expected = counted();
    const { PluralRules } = Intl;
    onTestFinished(() => void (Intl.PluralRules = PluralRules));
    delete Intl.PluralRules;
    expect(counted()).toEqual(expected);
    expect(expected.slice(0, 3)).toEqual(['0 readings', '1 reading', '2 readings']);
  });
});

describe('formats', () => {
  const { format } = onDevice('en-US');

  it.each([
    [null, '—'],
    [0, 'under 1 min'],
    [59, 'under 1 min'],
    [1800, '30 min'],
    [3599, '1 h'],
    [5400, '1 h 30 min'],
    [172_800, '2 days'],
  ])('words %s seconds as %s', (seconds, words) => {
    expect(format.duration(seconds)).toBe(words);
  });

  it('follows the device’s locale and clock', () => {
    expect([format.number(12345), format.percent(12.5)]).toEqual(['12,345', '12.5%']);
    expect(onDevice('de-DE').format.number(12345)).toBe('12.345');
    expect(onDevice('ja-JP').format.date('2026-03-14T23:59:00')).toBe('2026年3月14日');
    expect(format.hour(0)).toBe('00:00');
    expect(onDevice('en-US', false).format.hour(0)).toMatch(/^12\sAM$/);
  });

  it('shows a share of nothing as a dash', () => {
    expect([format.share(0, 0), format.share(1, 3)]).toEqual(['—', '33%']);
  });

  it('leaves out this year and today’s date', () => {
    expect([format.day('2026-03-14'), format.day('2025-03-14')]).toEqual([
      'Mar 14',
      'Mar 14, 2025',
    ]);
    expect(format.moment('2026-04-01T17:00:00')).toBe('today at 17:00');
    expect(format.moment('2026-04-02T17:00:00')).toBe('on Apr 2 at 17:00');
  });
});
