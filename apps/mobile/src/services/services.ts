import type { ReadingApi } from '../api';
import type {
  AppInfo,
  BillingService,
  ClipboardService,
  Connectivity,
  DeviceLocale,
  FileService,
  ImageSharing,
  IncomingShares,
  KeyValueStore,
} from '../native';

/** Everything outside the app. An entry point fills this in and hands it to `<App>`. */
export interface Services {
  api: ReadingApi;
  appInfo: AppInfo;
  billing: BillingService;
  clipboard: ClipboardService;
  connectivity: Connectivity;
  files: FileService;
  imageSharing: ImageSharing;
  locale: DeviceLocale;
  shares: IncomingShares;
  storage: KeyValueStore;
  now: () => Date;
  /** A random UUID. */
  newId: () => string;
  openUrl: (url: string) => Promise<void>;
}
