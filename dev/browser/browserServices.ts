import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { version } from '../../apps/mobile/package.json';
import type { ImageSharing } from '../../apps/mobile/src/native';
import type { Services } from '../../apps/mobile/src/services';
import { createBillingStandIn } from '../billing';
import { createBrowserFiles, createShareStandIn } from './browserFiles';
import type { ControlsProps } from './Controls';
import { switchedApi, switchedConnectivity, switchedStorage } from './switchedServices';
import { createSwitches } from './switches';

/** A download stands in for the share sheet. */
const imageDownload: ImageSharing = {
  async shareView(view, { width }) {
    const { default: html2canvas } = await import('html2canvas-pro');
    const node = view as unknown as HTMLElement;
    const canvas = await html2canvas(node, { scale: width / node.offsetWidth, logging: false });
    Object.assign(document.createElement('a'), {
      href: canvas.toDataURL('image/png'),
      download: 'warmread.png',
    }).click();
  },
};

export function createBrowserServices(): ControlsProps & { services: Services } {
  const now = (): Date => new Date();
  const newId = (): string => crypto.randomUUID();
  const switches = createSwitches();
  const shares = createShareStandIn();
  const billing = createBillingStandIn({
    storage: createAsyncStorage('stand-in-store'),
    now,
    newId,
  });
  switches.subscribe(({ purchase, offline }) => {
    billing.setOutcome(purchase);
    billing.setReachable(!offline);
  });

  const services: Services = {
    api: switchedApi(switches),
    appInfo: {
      version,
      platform: 'ios',
      termsUrl: 'https://example.com/terms',
      privacyUrl: 'https://example.com/privacy',
    },
    billing,
    clipboard: { copy: text => navigator.clipboard.writeText(text) },
    connectivity: switchedConnectivity(switches),
    files: createBrowserFiles(),
    imageSharing: imageDownload,
    locale: {
      // Chromium can report a POSIX locale as `en-US@posix`, which is no language tag.
      languageTags: () => navigator.languages.map(tag => tag.replace(/@.*/, '')),
      uses24HourClock: () =>
        !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12,
    },
    shares,
    storage: switchedStorage(createAsyncStorage('warmread'), switches),
    now,
    newId,
    openUrl: url => Promise.resolve(void window.open(url, '_blank', 'noopener')),
  };
  return { services, switches, shares, billing };
}
