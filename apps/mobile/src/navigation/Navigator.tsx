import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useColors, useThemeName } from '@warmread/design';
import { useState, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useSubscriptionRefresh } from '../billing';
import { useIncomingShares } from '../importing';
import { AgeGateScreen } from '../screens/AgeGateScreen';
import { useRuntime } from '../services';
import {
  ConsentRoute,
  PatternsRoute,
  ReadingRoute,
  ShareRoute,
  StatsRoute,
} from './analysisRoutes';
import { ImportRoute } from './ImportRoute';
import { HistoryRoute, HomeRoute, PaywallRoute, PersonRoute, SettingsRoute } from './mainRoutes';
import type { Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

function Screens(): ReactElement {
  const navigation = useNavigationContainerRef<Routes>();
  const [ready, setReady] = useState(false);
  const theme = {
    ...DarkTheme,
    dark: useThemeName() === 'dark',
    colors: { ...DarkTheme.colors, background: useColors().background },
  };
  const animation = useReducedMotion() ? 'none' : 'default';

  useSubscriptionRefresh();
  useIncomingShares(ready, () => {
    // Starting from Home closes any dialog that would cover the import.
    if (navigation.getCurrentRoute()?.name === 'Import')
      navigation.setParams({ personId: undefined });
    else navigation.reset({ index: 1, routes: [{ name: 'Home' }, { name: 'Import' }] });
  });

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Home" component={HomeRoute} />
        <Stack.Screen name="Import" component={ImportRoute} />
        <Stack.Screen name="Stats" component={StatsRoute} />
        <Stack.Screen name="Patterns" component={PatternsRoute} />
        <Stack.Screen name="Consent" component={ConsentRoute} />
        <Stack.Screen name="Reading" component={ReadingRoute} />
        <Stack.Screen name="Share" component={ShareRoute} />
        <Stack.Screen name="History" component={HistoryRoute} />
        <Stack.Screen name="Person" component={PersonRoute} />
        <Stack.Screen name="Paywall" component={PaywallRoute} />
        <Stack.Screen name="Settings" component={SettingsRoute} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** Nothing runs, and no share is taken, before the age gate is passed. */
export function Navigator(): ReactElement {
  const { prefs } = useRuntime();
  return useStore(prefs, state => state.ageConfirmed) ? (
    <Screens />
  ) : (
    <AgeGateScreen onConfirm={() => prefs.setState({ ageConfirmed: true })} />
  );
}
