import type { NavigationProp } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { OwnerId } from '../storage';

/** Parameters are IDs alone: no name or message is ever part of the navigation state. */
export type Routes = {
  Home: undefined;
  Import: { personId?: string } | undefined;
  Stats: { analysisId: string };
  Patterns: { analysisId: string };
  Consent: { analysisId: string };
  Reading: { analysisId: string; readingId: string };
  Share: { analysisId: string; readingId?: string };
  History: undefined;
  Person: { ownerId: OwnerId };
  Paywall: undefined;
  Settings: undefined;
};

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

/** Leaves a screen once, however often Back is tapped while it slides away. */
export const leave =
  (navigation: Pick<NavigationProp<Routes>, 'isFocused' | 'goBack'>) => (): void => {
    if (navigation.isFocused()) navigation.goBack();
  };
