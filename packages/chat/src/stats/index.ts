export { computeStats } from './computeStats';
export { LATE_NIGHT_END, MAX_REPLY_GAP, START_SILENCE } from './rules';
