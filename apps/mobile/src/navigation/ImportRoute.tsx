import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { ImportScreen } from '../screens/ImportScreen';
import { ParticipantsScreen } from '../screens/ParticipantsScreen';
import { useRuntime } from '../services';
import { leave, type RouteProps } from './routes';

/** Shows whichever step the importer is at, and moves on when it is done. */
export function ImportRoute({ navigation, route }: RouteProps<'Import'>): ReactElement {
  const { importer } = useRuntime();
  const state = useStore(importer.state);
  const analysisId = state.step === 'done' ? state.analysisId : null;

  useEffect(() => importer.cancel, [importer]);

  useEffect(() => {
    if (analysisId === null) return;
    // The file was chosen again for a screen of this very analysis, which is waiting below.
    const below = navigation.getState().routes.at(-2)?.params;
    if (below && 'analysisId' in below && below.analysisId === analysisId) navigation.goBack();
    else
      navigation.reset({
        index: 1,
        routes: [
          { key: navigation.getState().routes[0]?.key, name: 'Home' },
          { name: 'Stats', params: { analysisId } },
        ],
      });
  }, [navigation, analysisId]);

  if (state.step === 'confirming') {
    return (
      <ParticipantsScreen
        {...state}
        key={state.read.chat.fingerprint}
        personId={route.params?.personId}
        onSave={(chat, participants) => void importer.confirm(chat, participants)}
        onBack={leave(navigation)}
      />
    );
  }
  return (
    <ImportScreen
      percent={state.step === 'reading' ? state.percent : 100}
      refusal={state.step === 'refused' ? state.refusal : undefined}
      onBack={leave(navigation)}
    />
  );
}
