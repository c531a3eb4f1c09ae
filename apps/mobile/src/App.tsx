import { useThemeName } from '@warmread/design';
import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Navigator } from './navigation';
import type { Services } from './services';
import { Startup, Toasts } from './shell';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar barStyle={useThemeName() === 'dark' ? 'light-content' : 'dark-content'} />
        <Startup services={services}>
          <Navigator />
        </Startup>
        <Toasts />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
