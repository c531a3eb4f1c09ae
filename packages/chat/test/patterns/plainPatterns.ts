// Every pattern the slow and obvious way, sharing no code with the real computation.
import emojiRegex from 'emoji-regex';
import { DateTime } from 'luxon';

const utc = date => DateTime.fromISO(date, { zone: 'utc' });
const addDays = (date, days) => utc(date).plus({ days }).toISODate();
const countOf = (rows, test) => rows.filter(test).length;
const upTo = length => Array.from({ length }, (_, index) => index);
const firstLargest = (items, size) => [...items].sort((a, b) => size(b) - size(a))[0] ?? null;
const bySide = (rows, valueOf) => ({
  self: valueOf(rows.filter(row => row.side === 'self')),
  other: valueOf(rows.filter(row => row.side === 'other')),
});

function rowsOf({ messages: { count, wall, instant, sender, kind, textAt } }, self) {
  return upTo(count).map(index => {
    const time = DateTime.fromSeconds(wall[index], { zone: 'utc' });
    const gap = instant[index] - instant[index - 1];
    const answers = sender[index] !== sender[index - 1];
    return {
      time,
      gap,
      date: time.toISODate(),
      instant: instant[index],
      side: sender[index] === self ? 'self' : 'other',
      kind: ['text', 'sticker', 'media'][kind[index]],
      text: kind[index] === 0 ? textAt(index) : '',
      isReply: answers && gap >= 0 && gap <= 12 * 3600,
      isStart: index === 0 || gap >= 6 * 3600,
      isFollowUp: !answers && gap >= 3600,
      isLastWord: instant[index + 1] - instant[index] >= 6 * 3600,
    };
  });
}

function medianReply(rows) {
  const gaps = rows.flatMap(row => (row.isReply ? row.gap : [])).sort((a, b) => a - b);
  const middle = (gaps.length - 1) / 2;
  return gaps.length ? Math.round((gaps[Math.floor(middle)] + gaps[Math.ceil(middle)]) / 2) : null;
}

const volumeOf = rows => ({
  messages: bySide(rows, own => own.length),
  medianReplySec: bySide(rows, medianReply),
  starts: bySide(rows, own => countOf(own, row => row.isStart)),
});

function months(rows, dates) {
  const all = [];
  for (let date = dates[0]; date <= dates.at(-1); date = addDays(date, 1))
    all.push(date.slice(0, 7));
  return [...new Set(all)].map(month => ({
    month,
    ...volumeOf(rows.filter(row => row.date.startsWith(month))),
  }));
}

function streakFrom(from, dates) {
  let days = 1;
  while (dates.includes(addDays(from, days))) days++;
  return { from, to: addDays(from, days - 1), days };
}

function silences(rows) {
  return rows.slice(1).flatMap((row, index) => {
    const latest = firstLargest(rows.slice(0, index + 1), ({ instant }) => instant);
    const seconds = row.instant - latest.instant;
    return seconds > 0 ? { from: latest.date, to: row.date, seconds, brokenBy: row.side } : [];
  });
}

function replyBands(rows) {
  const between = (from, to) =>
    countOf(rows, row => row.isReply && row.gap >= from && row.gap < to);
  return {
    under1Min: between(0, 60),
    under5Min: between(60, 300),
    under1Hour: between(300, 3600),
    upTo12Hours: between(3600, Infinity),
  };
}

function messageLength(rows) {
  const lengths = rows
    .filter(row => row.text)
    .map(row => row.text.replace(emojiRegex(), 'e').length);
  if (lengths.length === 0) return null;
  return {
    average: Math.round(lengths.reduce((a, b) => a + b) / lengths.length),
    longest: Math.max(...lengths),
  };
}

function topEmoji(rows) {
  const all = rows.flatMap(row => row.text.match(emojiRegex()) ?? []);
  return [...new Set(all)]
    .map(emoji => ({ emoji, count: countOf(all, other => other === emoji) }))
    .sort((a, b) => b.count - a.count)
    .slice(0, 5);
}

function lately(rows, dates) {
  const weeks = [4, 3, 2, 1].find(
    size => dates.length && addDays(dates[0], size * 14 - 1) <= dates.at(-1)
  );
  if (!weeks) return null;
  const [before, after] = [weeks * 7, 0].map(back => {
    const range = {
      from: addDays(dates.at(-1), 1 - back - weeks * 7),
      to: addDays(dates.at(-1), -back),
    };
    const inside = rows.filter(({ date }) => date >= range.from && date <= range.to);
    const questionPct = bySide(inside, own =>
      own.length
        ? Math.round((1000 * countOf(own, row => row.text.includes('?'))) / own.length) / 10
        : null
    );
    return { range, ...volumeOf(inside), questionPct };
  });
  const changes = ['messages', 'medianReplySec', 'starts', 'questionPct'].map(name => {
    const change = side => ({ before: before[name][side], after: after[name][side] });
    return [name, { self: change('self'), other: change('other') }];
  });
  return { weeks, before: before.range, after: after.range, ...Object.fromEntries(changes) };
}

function calls(all, self) {
  const lengths = all.map(call => call.seconds).filter(seconds => seconds !== null);
  return {
    count: all.length,
    missed: countOf(all, call => call.missed),
    startedBy: {
      self: countOf(all, call => call.caller === self),
      other: countOf(all, call => call.caller === 1 - self),
    },
    totalSec: lengths.length ? lengths.reduce((a, b) => a + b) : null,
    longestSec: firstLargest(lengths, seconds => seconds),
  };
}

export function plainPatterns(chat, self, range = { from: '0000', to: '9999' }) {
  const inRange = date => date >= range.from && date <= range.to;
  const rows = rowsOf(chat, self).filter(({ date }) => inRange(date));
  const dates = [...new Set(rows.map(row => row.date))].sort();
  const days = dates.map(date => ({ date, messages: countOf(rows, row => row.date === date) }));

  return {
    messages: bySide(rows, own => own.length),
    heatMap: upTo(7).map(day =>
      upTo(24).map(hour =>
        countOf(rows, ({ time }) => time.weekday === day + 1 && time.hour === hour)
      )
    ),
    months: months(rows, dates),
    longestStreak: firstLargest(
      dates.map(from => streakFrom(from, dates)),
      streak => streak.days
    ),
    longestSilence: firstLargest(silences(rows), silence => silence.seconds),
    busiestDay: firstLargest(days, day => day.messages),
    replyBands: bySide(rows, replyBands),
    followUps: bySide(rows, own => countOf(own, row => row.isFollowUp)),
    lastWord: bySide(rows, own => countOf(own, row => row.isLastWord)),
    messageLength: bySide(rows, messageLength),
    shared: bySide(rows, own => ({
      media: countOf(own, row => row.kind === 'media'),
      stickers: chat.stickersKnown ? countOf(own, row => row.kind === 'sticker') : null,
      links: countOf(own, row => row.text.includes('https://')),
    })),
    calls: calls(
      chat.calls.filter(call => inRange(new Date(call.wall * 1000).toISOString().slice(0, 10))),
      self
    ),
    topEmoji: bySide(rows, topEmoji),
    lately: lately(rows, dates),
  };
}
