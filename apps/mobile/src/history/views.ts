import { appOf } from '../importing/messengerApps';
import { loadPerson } from '../importing/people';
import {
  ownerOf,
  type Analysis,
  type History,
  type OwnerId,
  type Person,
  type Reading,
} from '../storage';

const RECENT = 3;

/** An analysis, and what the user calls the other person in it. */
export interface NamedAnalysis {
  analysis: Analysis;
  person: Person | null;
  name: string;
}

export interface AnalysisView extends NamedAnalysis {
  readings: Reading[];
  leftOut: string[];
  /** The same Person's export that ends most recently before this one, from the same messenger. */
  previous: Analysis | null;
}

export interface OwnerView {
  /** Null for the sample. */
  person: Person | null;
  analyses: Analysis[];
  readings: Reading[];
}

async function withName(history: History, analysis: Analysis): Promise<NamedAnalysis> {
  const person = await loadPerson(history, ownerOf(analysis));
  const [firstName = ''] = analysis.otherName.split(' ');
  return { analysis, person, name: person?.nickname ?? firstName };
}

export async function loadRecent(history: History): Promise<NamedAnalysis[]> {
  const analyses = await history.analyses({}, RECENT);
  return Promise.all(analyses.map(analysis => withName(history, analysis)));
}

export const byLastMessage = (a: Analysis, b: Analysis): number =>
  a.lastMessageAt.localeCompare(b.lastMessageAt);

export async function loadAnalysis(history: History, id: string): Promise<AnalysisView | null> {
  const [analysis] = await history.analyses({ id });
  if (!analysis) return null;
  const ownerId = ownerOf(analysis);
  const [named, readings, leftOut, exports] = await Promise.all([
    withName(history, analysis),
    history.readings({ analysisId: id }),
    history.leftOut(ownerId),
    history.analyses({ ownerId }),
  ]);
  const earlier = exports.filter(
    ({ messenger, lastMessageAt }) =>
      appOf(messenger) === appOf(analysis.messenger) && lastMessageAt < analysis.lastMessageAt
  );
  return { ...named, readings, leftOut, previous: earlier.sort(byLastMessage).at(-1) ?? null };
}

export async function loadOwner(
  history: History,
  ownerId: OwnerId,
  limit?: number
): Promise<OwnerView | null> {
  if (!history.has(ownerId)) return null;
  const [analyses, readings] = await Promise.all([
    history.analyses({ ownerId }, limit),
    history.readings({ ownerId }, limit),
  ]);
  return { person: await loadPerson(history, ownerId), analyses, readings };
}
