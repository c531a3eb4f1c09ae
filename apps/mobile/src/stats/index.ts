export * from './lead';
export * from './SideLines';
export * from './sides';
export * from './StatCards';
export { AXIS_HOURS, hourColor, timeOfDayHeadline } from './TimeOfDayCard';
