// Gives uuid the `crypto.getRandomValues` that Hermes lacks.
import 'react-native-get-random-values';

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { Linking, Platform } from 'react-native';
import { getVersion } from 'react-native-device-info';
import { getLocales, uses24HourClock } from 'react-native-localize';
import { v4 as randomUuid } from 'uuid';

import NativeBuildSettings from '../../../specs/NativeBuildSettings';
import { createReadingApi } from '../../api';
import type { Services } from '../../services';
import { createBilling } from './billing';
import { createConnectivity } from './connectivity';
import { createFileService, createIncomingShares, createScratch } from './files';
import { createImageSharing } from './imageSharing';

const now = (): Date => new Date();
const newId = (): string => randomUuid();

/** The real services of a phone. Call it once, at launch: it deletes leftover file copies. */
export function createPhoneServices(addresses = NativeBuildSettings.getAddresses()): Services {
  const scratch = createScratch({ newId });

  return {
    api: createReadingApi({ baseUrl: addresses.apiUrl }),
    appInfo: {
      version: getVersion(),
      platform: Platform.OS === 'ios' ? 'ios' : 'android',
      termsUrl: addresses.termsUrl,
      privacyUrl: addresses.privacyUrl,
    },
    billing: createBilling({ now }),
    clipboard: { copy: text => Promise.resolve().then(() => Clipboard.setString(text)) },
    connectivity: createConnectivity(),
    files: createFileService({ scratch }),
    imageSharing: createImageSharing({ scratch }),
    locale: { languageTags: () => getLocales().map(locale => locale.languageTag), uses24HourClock },
    shares: createIncomingShares({ scratch }),
    storage: createAsyncStorage('warmread'),
    now,
    newId,
    async openUrl(url) {
      await Linking.openURL(url);
    },
  };
}
