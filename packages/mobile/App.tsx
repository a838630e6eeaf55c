// The providers and the navigator.

import type { InitialState } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './src/components/common/ErrorBoundary';
import { NoticeHost } from './src/components/common/NoticeHost';
import { MovementLock } from './src/components/lock/MovementLock';
import { RuntimeProvider } from './src/context/RuntimeContext';
import { ThemeProvider } from './src/context/ThemeContext';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Runtime } from './src/store/runtime';
import { PALETTES } from './src/theme/tokens';

interface Props {
  runtime: Runtime;
  initialNavigationState?: InitialState;
}

export function App({ runtime, initialNavigationState }: Props) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <RuntimeProvider runtime={runtime}>
          <ThemeProvider>
            <ErrorBoundary>
              <MovementLock>
                {/* This inner boundary keeps the lock working if a screen fails. */}
                <ErrorBoundary>
                  <RootNavigator initialState={initialNavigationState} />
                </ErrorBoundary>
                <NoticeHost />
              </MovementLock>
            </ErrorBoundary>
          </ThemeProvider>
        </RuntimeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: PALETTES.dark.background },
});
