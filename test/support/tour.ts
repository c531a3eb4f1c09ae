import { invented, whatsApp } from './chats';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Okonkwo';

/** Visits every screen and dialog in the language of `words`, and calls `inspect` on each. */
export async function tour(app, words, inspect) {
  const { age, common, consent, home, paywall, preview, reading, share } = words;
  const visit = async (name, taps, shown) => {
    for (const button of taps) await app.tap(button);
    await app.see(shown);
    await inspect(name);
  };

  await visit('age gate', [], age.question);
  await visit('empty home', [age.yes], home.emptyTitle);
  await visit('empty history', [words.history.title], words.history.emptyTitle);
  await app.choose({ name: 'notes.txt', bytes: Buffer.from('notes') }, home.chooseFile);
  await visit('refusal', [], words.import.refusal.unsupportedFormat.title);
  await app.choose(
    whatsApp(invented({ messages: 3000, days: 120, names: ['Mateo', LONG_NAME] })),
    home.chooseFile
  );
  await visit('participants', [], words.participants.whichIsYou);
  await visit('stats', [words.participants.save], words.stats.reply.title);
  await visit('patterns', [new RegExp(words.patterns.title)], words.patterns.word.title);
  await visit('share', [common.back, share.title], share.howWeText);
  await visit('consent', [common.back, reading.get], consent.where);
  await visit('preview', [preview.open], preview.title);
  await app.find('tab', preview.tab.stats).click();
  await visit('preview of stats', [], preview.about);
  await visit('free reading', [common.done, consent.agree], reading.unlock);
  await visit('report', [words.report.title], words.report.body);
  await visit('paywall', [common.cancel, reading.unlock], paywall.bestValue);
  await visit('compact confirm', [paywall.subscribe, reading.getFull], consent.confirmTitle);
  await app.flip('503');
  await visit('busy', [consent.send], reading.busy.title);
  await app.flip('normal');
  await visit('premium reading', [common.retry], reading.copy);
  await visit('share of the score', [share.title], share.disclaimer);
  await app.restart();
  await visit('home', [], LONG_NAME);
  await visit('history', [words.history.title], LONG_NAME);
  await visit('person', [new RegExp(LONG_NAME)], words.person.oneExport);
  await visit('edit names', [words.person.edit], words.participants.hide);
  await visit('delete', [common.cancel, words.delete.reading], words.delete.readingQuestion);
  await visit(
    'settings',
    [common.cancel, common.back, common.back, words.settings.title],
    words.settings.unofficial
  );
}
