// What the error boundary shows. It draws no buddy, because the buddy may be
// what failed to render.

import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { ScrollView, StatusBar, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ThemeProvider } from '../../context/ThemeContext';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsLocked } from '../../store/drive/driveSlice';
import { PALETTES, SPACE } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';

interface Props {
  onRestart: () => void;
}

/** Always dark, like Home, so that a failure on a night drive does not dazzle. */
export function RestartPrompt({ onRestart }: Props) {
  const isLocked = useAppSelector(selectIsLocked);
  return (
    <ThemeProvider scheme="dark">
      <SafeAreaView style={styles.screen}>
        <StatusBar barStyle="light-content" />
        <ScrollView contentContainerStyle={styles.content}>
          <RotateCcw size={48} color={PALETTES.dark.textMuted} />
          <AppText variant="title" role="heading" style={styles.text}>
            Something went wrong
          </AppText>
          <AppText color="textMuted" style={styles.text}>
            {isLocked
              ? 'Keep your eyes on the road. You can restart once you have stopped.'
              : 'Your settings and history are safe. Restart to bring your buddy back.'}
          </AppText>
          <Button
            label="Restart Nodkin"
            disabled={isLocked}
            onPress={onRestart}
          />
        </ScrollView>
      </SafeAreaView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: PALETTES.dark.background },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.lg,
    padding: SPACE.xl,
  },
  text: { textAlign: 'center' },
});
