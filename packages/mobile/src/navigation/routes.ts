// The stack's routes and their parameters.

import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type StackParams = {
  Onboarding: undefined;
  Home: undefined;
  Settings: undefined;
  About: undefined;
  Agents: undefined;
  Pairing: undefined;
  Conversation: { sessionId: string; isReadOnly?: boolean };
  History: undefined;
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;
