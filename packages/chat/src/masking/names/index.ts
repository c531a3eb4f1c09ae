export { findNames } from './findNames';
export { describePerson } from './person';
