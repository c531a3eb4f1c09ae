/** The UTC day and month that a moment falls in. */
export interface Periods {
  today: string;
  firstOfMonth: string;
  dayStart: Date;
  nextDay: Date;
  nextMonth: Date;
}

const isoDay = (date: Date) => date.toISOString().slice(0, 10);

function computePeriods(moment: Date): Periods {
  const [year, month, day] = [moment.getUTCFullYear(), moment.getUTCMonth(), moment.getUTCDate()];
  return {
    today: isoDay(moment),
    firstOfMonth: isoDay(new Date(Date.UTC(year, month))),
    dayStart: new Date(Date.UTC(year, month, day)),
    nextDay: new Date(Date.UTC(year, month, day + 1)),
    nextMonth: new Date(Date.UTC(year, month + 1)),
  };
}

let latest = computePeriods(new Date());

/** Each request asks several times, and the answer changes once a day. */
export function periodsAt(moment: Date): Periods {
  if (moment < latest.dayStart || moment >= latest.nextDay) latest = computePeriods(moment);
  return latest;
}

export function before(moment: Date, ms: number): Date {
  return new Date(moment.getTime() - ms);
}
