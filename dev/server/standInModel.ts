import type { ChatStats, RelationshipType } from '@warmread/contracts';

import type { Brief, Draft, Model } from '../../apps/server/src';
import { phrasesFor, type Signal } from './standInPhrases';

const THIN_CHAT_MESSAGES = 50;
const RECENT_WEEKS = 3;

const shareOf = (part: number, rest: number) => (part + rest > 0 ? part / (part + rest) : 0.5);
const mean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;
const clamp = (value: number, min: number, max: number) => Math.min(max, Math.max(min, value));

/** The other person's share of each kind of effort, from 0 to 1, the most lopsided first. */
function effortShares(stats: ChatStats): [Signal, number][] {
  const shares: [Signal, number][] = [
    ['starts', shareOf(stats.starterOther, stats.starterSelf)],
    ['messages', shareOf(stats.countOther, stats.countSelf)],
    ['questions', shareOf(stats.questionPctOther, stats.questionPctSelf)],
  ];
  if (stats.medianReplySelfSec !== null && stats.medianReplyOtherSec !== null) {
    // The extra minutes keep two quick repliers from looking far apart.
    const [own, other] = [stats.medianReplySelfSec + 300, stats.medianReplyOtherSec + 300];
    shares.push(['replies', shareOf(own, other)]);
  }
  return shares.sort(([, a], [, b]) => Math.abs(b - 0.5) - Math.abs(a - 0.5));
}

function trendOf({ weekly }: ChatStats): RelationshipType | undefined {
  const finished = weekly.slice(0, -1).map(week => week.other);
  const earlier = finished.slice(0, -RECENT_WEEKS);
  if (earlier.length === 0) return undefined;

  const recentShare = shareOf(mean(finished.slice(-RECENT_WEEKS)), mean(earlier));
  if (recentShare < 0.35) return 'cooling_off';
  if (recentShare > 0.6) return earlier.includes(0) ? 'rekindling' : 'slow_burn';
  return undefined;
}

function typeOf(stats: ChatStats, effort: number): RelationshipType {
  if (stats.countSelf + stats.countOther < THIN_CHAT_MESSAGES) return 'unclear';
  if (effort < 0.36) return 'one_sided_self';
  if (effort > 0.64) return 'one_sided_other';
  return trendOf(stats) ?? (stats.emojiPctOther >= 15 ? 'mutual_spark' : 'friendly');
}

function scoreOf(type: RelationshipType, effort: number): number {
  const score = Math.round(60 + (effort - 0.5) * 140);
  if (type === 'unclear') return clamp(score, 35, 60);
  if (type === 'cooling_off') return score - 20;
  return clamp(type === 'mutual_spark' ? score + 16 : score, 3, 97);
}

function draftFor({ request, readingLanguage }: Brief): Draft {
  const { stats } = request;
  const shares = effortShares(stats);
  const effort = mean(shares.map(([, share]) => share));
  const type = typeOf(stats, effort);
  const score = scoreOf(type, effort);
  const tone = score >= 50 ? 'lively' : 'quiet';
  const phrases = phrasesFor(readingLanguage);
  return {
    score,
    type,
    summary: `${phrases.summaries[type]} ${phrases.standIn}`,
    reasons: shares.slice(0, 3).map(([signal]) => phrases.reasons[signal](stats)),
    nextMessage: phrasesFor(request.language, phrases).nextMessages[tone],
    keepInMind: phrases.keepInMind[tone],
  };
}

/** Writes a reading from the statistics by rule of thumb, with no key and no network. */
export function createStandInModel(): Model {
  return { write: brief => Promise.resolve(draftFor(brief)), health: () => 'ok' };
}
