/** The median of `count` values, given the one at each rank. Rounded; null if there are none. */
function medianByRank(count: number, valueAt: (rank: number) => number): number | null {
  if (count === 0) return null;
  return Math.round((valueAt(Math.floor((count - 1) / 2)) + valueAt(Math.floor(count / 2))) / 2);
}

/** The median, rounded to a whole number; null for no values. */
export function median(values: ArrayLike<number>): number | null {
  const sorted = new Float64Array(values).sort();
  return medianByRank(sorted.length, rank => sorted[rank]!);
}

/** The same for `total` whole numbers of which `counts[n]` equal n. It needs no sorting. */
export function medianOfCounts(counts: Uint32Array, total: number): number | null {
  return medianByRank(total, rank => {
    let value = 0;
    for (let seen = counts[0]!; seen <= rank; seen += counts[value]!) value++;
    return value;
  });
}
