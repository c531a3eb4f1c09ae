import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type SharedFile = {
  /** A `content://` URI. It can hold a phone number, so it is never logged. */
  uri: string;
  name: string | null;
  size: number | null;
};

export interface Spec extends TurboModule {
  /** Removes the oldest waiting share and gives its readable files. Null when none waits. */
  takeShare(): Promise<SharedFile[] | null>;
  readonly onShare: CodegenTypes.EventEmitter<void>;
}

/** Null on iOS. */
export default TurboModuleRegistry.get<Spec>('ShareIntakeAndroid');
