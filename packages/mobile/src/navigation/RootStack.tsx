// The app's one stack. Onboarding is its only route until it is complete.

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
import { selectIsLocked } from '../store/drive/driveSlice';
import { selectIsOnboarded } from '../store/settings/settingsSlice';
import { PALETTES } from '../theme/tokens';
import type { StackParams } from './routes';

const Stack = createNativeStackNavigator<StackParams>();

// Without this, the light theme's background shows around Home as it rotates.
const HOME_OPTIONS = {
  contentStyle: { backgroundColor: PALETTES.dark.background },
};

export function RootStack() {
  const isOnboarded = useAppSelector(selectIsOnboarded);
  const isLocked = useAppSelector(selectIsLocked);
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, gestureEnabled: !isLocked }}
    >
      {isOnboarded ? (
        <>
          <Stack.Screen
            name="Home"
            component={HomeScreen}
            options={HOME_OPTIONS}
          />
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
  );
}
