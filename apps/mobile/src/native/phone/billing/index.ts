export { createBilling } from './billing';
