export { compareExports } from './compareExports';
export { recentWeeks } from './lately';
