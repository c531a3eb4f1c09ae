import type { ReactElement } from 'react';
import { AppRegistry, Platform } from 'react-native';

import app from '../../apps/mobile/app.json';
import { App } from '../../apps/mobile/src/App';
import { createPhoneServices } from '../../apps/mobile/src/native/phone';
import { createBillingStandIn } from '../billing';
import { addBillingMenu } from './billingMenu';

/** The computer that runs `npm run dev`, as the emulator and the simulator see it. */
const HOST = Platform.OS === 'android' ? '10.0.2.2' : 'localhost';

const phone = createPhoneServices({
  apiUrl: `http://${HOST}:8787`,
  termsUrl: 'https://example.com/terms',
  privacyUrl: 'https://example.com/privacy',
});
const billing = createBillingStandIn(phone);
const services = { ...phone, billing };
const Warmread = (): ReactElement => <App services={services} />;

addBillingMenu(billing);
AppRegistry.registerComponent(app.name, () => Warmread);
