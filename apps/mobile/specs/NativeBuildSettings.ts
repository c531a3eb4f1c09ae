import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** A release build has all three, on HTTPS. A debug build leaves those it wasn't given empty. */
export type Addresses = {
  apiUrl: string;
  termsUrl: string;
  privacyUrl: string;
};

export interface Spec extends TurboModule {
  getAddresses(): Addresses;
}

export default TurboModuleRegistry.getEnforcing<Spec>('BuildSettings');
