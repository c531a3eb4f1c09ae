export { createPhoneServices } from './phoneServices';
