import type { ReactElement } from 'react';

import { useAnalysis, type AnalysisView } from '../history';
import { ConsentScreen } from '../screens/ConsentScreen';
import { PatternsScreen } from '../screens/PatternsScreen';
import { ReadingScreen } from '../screens/ReadingScreen';
import { ShareScreen } from '../screens/ShareScreen';
import { StatsScreen } from '../screens/StatsScreen';
import { MissingPage } from '../shell';
import { leave, type RouteProps } from './routes';

interface AnalysisRouteProps {
  navigation: Parameters<typeof leave>[0];
  route: { params: { analysisId: string } };
}

interface Loaded {
  view: AnalysisView;
  onBack: () => void;
}

/** A route that shows its screen once the analysis is loaded, and for as long as it exists. */
function analysisRoute<Props extends AnalysisRouteProps>(
  show: (props: Props, loaded: Loaded) => ReactElement
): (props: Props) => ReactElement {
  return function AnalysisRoute(props) {
    const query = useAnalysis(props.route.params.analysisId);
    const onBack = leave(props.navigation);
    return query.data ? (
      show(props, { view: query.data, onBack })
    ) : (
      <MissingPage query={query} onBack={onBack} />
    );
  };
}

export const StatsRoute = analysisRoute(
  ({ navigation, route: { params } }: RouteProps<'Stats'>, loaded) => (
    <StatsScreen
      {...loaded}
      onPatterns={() => navigation.navigate('Patterns', params)}
      onShare={() => navigation.navigate('Share', params)}
      onConsent={() => navigation.navigate('Consent', params)}
      onImport={() => navigation.navigate('Import')}
      onOpenReading={readingId => navigation.navigate('Reading', { ...params, readingId })}
    />
  )
);

export const PatternsRoute = analysisRoute(({ navigation }: RouteProps<'Patterns'>, loaded) => (
  <PatternsScreen {...loaded} onImport={() => navigation.navigate('Import')} />
));

export const ConsentRoute = analysisRoute(
  ({ navigation, route: { params } }: RouteProps<'Consent'>, loaded) => (
    <ConsentScreen
      {...loaded}
      onSent={readingId => navigation.replace('Reading', { ...params, readingId })}
      onImport={() => navigation.navigate('Import')}
    />
  )
);

export const ReadingRoute = analysisRoute(
  ({ navigation, route: { params } }: RouteProps<'Reading'>, loaded) => (
    <ReadingScreen
      {...loaded}
      readingId={params.readingId}
      onUpgrade={() => navigation.navigate('Paywall')}
      onShare={() => navigation.navigate('Share', params)}
      onConsent={() => navigation.navigate('Consent', { analysisId: params.analysisId })}
      onImport={() => navigation.navigate('Import')}
      onOpenReading={readingId => navigation.setParams({ readingId })}
    />
  )
);

export const ShareRoute = analysisRoute(({ route }: RouteProps<'Share'>, loaded) => (
  <ShareScreen {...loaded} readingId={route.params.readingId} />
));
