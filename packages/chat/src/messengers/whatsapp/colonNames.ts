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
  /** The part of the name that each record so far repeats. */
  shared: string;
  count: number;
  allAlike: boolean;
}

const upToLastColon = (text: string) => text.slice(0, Math.max(0, text.lastIndexOf(NAME_END)));

/** Null once the sender's records have no opening in common. */
function narrow(openings: Openings | undefined, body: string): Openings | null {
  const seen = openings ?? {
    firstBody: body,
    shared: upToLastColon(body),
    count: 0,
    allAlike: true,
  };
  // A notice about that person repeats the name too, but with no colon after it.
  while (!body.startsWith(seen.shared)) seen.shared = upToLastColon(seen.shared);
  if (body.startsWith(NAME_END, seen.shared.length)) seen.count++;
  seen.allAlike &&= body === seen.firstBody;
  return seen.shared === '' ? null : seen;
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
