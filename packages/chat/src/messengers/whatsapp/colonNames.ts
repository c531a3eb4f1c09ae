import { HEAD_LENGTH } from '../../parsing/lines';
import { cleanName } from '../../parsing/names';
import type { Records } from '../../parsing/records';
import { inBatches, type Progress } from '../../progress';

export const NAME_END = ': ';

/** With fewer records, a shared opening could have been typed. */
const MIN_RECORDS = 5;

/** How one sender's records open. */
interface Openings {
  firstBody: string;
  /** What each record so far repeats. Unknown until there are two. */
  shared?: string;
  /** How many have a colon after it. A notice about that person repeats the name without one. */
  count: number;
  allAlike: boolean;
}

/** A name ends with its line, and before a label such as `<attached:` or `location: https:`. */
const PAST_ANY_NAME = /[<\u200e\u200f\n]|[^\s:]+: https:/;

const upToLastColon = (text: string) => text.slice(0, Math.max(0, text.lastIndexOf(NAME_END)));

/** Null once the sender's records have no opening in common. */
function narrow(seen: Openings | undefined, body: string): Openings | null {
  if (!seen) return { firstBody: body, count: body.includes(NAME_END) ? 1 : 0, allAlike: true };
  const example = seen.count > 0 ? seen.firstBody : body;
  let shared = seen.shared ?? upToLastColon(example.split(PAST_ANY_NAME, 1)[0]!);
  while (!body.startsWith(shared) || !seen.firstBody.startsWith(shared)) {
    shared = upToLastColon(shared);
  }
  seen.shared = shared;
  if (body.startsWith(NAME_END, shared.length)) seen.count++;
  seen.allAlike &&= body.trimEnd() === seen.firstBody.trimEnd();
  return shared === '' ? null : seen;
}

/** Finds contact names that hold `: `, such as `Climbing: Ludo`, by what every record repeats. */
export async function findColonNames(records: Records, progress: Progress): Promise<string[]> {
  const { text, name, start, end } = records;
  const byName = new Array<Openings | null | undefined>(records.names.length);
  let open = records.names.filter(Boolean).length;
  await inBatches(records.count, progress, (from, to) => {
    for (let index = from; index < to && open > 0; index++) {
      const writer = name[index]!;
      const openings = byName[writer];
      if (openings === null) continue;
      const body = text.slice(start[index], Math.min(end[index]!, start[index]! + HEAD_LENGTH));
      byName[writer] = narrow(openings, body);
      if (byName[writer] === null) open--;
    }
  });
  return byName.flatMap((seen, writer) =>
    seen && seen.count >= MIN_RECORDS && !seen.allAlike
      ? [cleanName(records.names[writer] + NAME_END + seen.shared)]
      : []
  );
}
