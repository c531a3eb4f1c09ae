import type { ReactElement } from 'react';

import { HistoryScreen } from '../screens/HistoryScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { PersonScreen } from '../screens/PersonScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { useRuntime } from '../services';
import { leave, type RouteProps } from './routes';

export function HomeRoute({ navigation }: RouteProps<'Home'>): ReactElement {
  const { importer } = useRuntime();
  return (
    <HomeScreen
      onImport={() => navigation.navigate('Import')}
      onSample={() => {
        void importer.startSample();
        navigation.navigate('Import');
      }}
      onOpenAnalysis={analysisId => navigation.navigate('Stats', { analysisId })}
      onHistory={() => navigation.navigate('History')}
      onSettings={() => navigation.navigate('Settings')}
    />
  );
}

export function HistoryRoute({ navigation }: RouteProps<'History'>): ReactElement {
  return (
    <HistoryScreen
      onOpenOwner={ownerId => navigation.navigate('Person', { ownerId })}
      onImport={() => navigation.navigate('Import')}
      onBack={leave(navigation)}
    />
  );
}

export function PersonRoute({ navigation, route }: RouteProps<'Person'>): ReactElement {
  const { ownerId } = route.params;
  return (
    <PersonScreen
      ownerId={ownerId}
      onOpenAnalysis={analysisId => navigation.navigate('Stats', { analysisId })}
      onOpenReading={({ id, analysisId }) =>
        navigation.navigate('Reading', { analysisId, readingId: id })
      }
      onImport={() => navigation.navigate('Import', { personId: ownerId })}
      onUpgrade={() => navigation.navigate('Paywall')}
      onBack={leave(navigation)}
    />
  );
}

export function PaywallRoute({ navigation }: RouteProps<'Paywall'>): ReactElement {
  return <PaywallScreen onClose={leave(navigation)} />;
}

export function SettingsRoute({ navigation }: RouteProps<'Settings'>): ReactElement {
  return (
    <SettingsScreen onUpgrade={() => navigation.navigate('Paywall')} onBack={leave(navigation)} />
  );
}
