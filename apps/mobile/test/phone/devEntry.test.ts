import { screen, userEvent } from '@testing-library/react-native';

import { en } from '../../src/i18n/en';
import { native } from './device';
import { loadEntry, press } from './launch';

test('the development entry sells the stand-in’s plans, with no build settings', async () => {
  const openApp = loadEntry(() => require('../../../../dev/phone'));
  openApp();
  await press(en.age.yes);
  await userEvent.press(await screen.findByLabelText(en.settings.title));
  await press(en.paywall.open);

  expect(await screen.findAllByText(/\$39\.99/)).not.toHaveLength(0);
  expect(native.BuildSettings.getAddresses).not.toHaveBeenCalled();
});
