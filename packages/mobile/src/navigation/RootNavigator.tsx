// The app's one stack. Onboarding is its only route until it is complete.

import {
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useAppSelector } from '../hooks/useStore';
import { AgentsScreen } from '../screens/agents/AgentsScreen';
import { ConversationScreen } from '../screens/agents/ConversationScreen';
import { PairingScreen } from '../screens/agents/PairingScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { AboutScreen } from '../screens/main/AboutScreen';
import { HomeScreen } from '../screens/main/HomeScreen';
import { SettingsScreen } from '../screens/main/SettingsScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { selectIsOnboarded } from '../store/settings/settingsSlice';
import type { StackParams } from './routes';

interface Props {
  initialState?: InitialState;
}

const Stack = createNativeStackNavigator<StackParams>();

export function RootNavigator({ initialState }: Props) {
  const isOnboarded = useAppSelector(selectIsOnboarded);
  return (
    <NavigationContainer initialState={initialState}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isOnboarded ? (
          <>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="Agents" component={AgentsScreen} />
            <Stack.Screen name="Pairing" component={PairingScreen} />
            <Stack.Screen name="Conversation" component={ConversationScreen} />
            <Stack.Screen name="History" component={HistoryScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
