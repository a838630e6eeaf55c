// Play, Resume and Stop, with the reason if the soundscape is not sounding.

import { StyleSheet, View } from 'react-native';

import { DEFAULT_SOUND_ID, SOUNDSCAPES } from '../../config/sound';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { PauseReason } from '../../services/sound/soundscapeController';
import {
  selectHasSoundscapeFailed,
  selectSoundscapeSession,
} from '../../store/sound/soundSlice';
import { playSoundscape, stopSoundscape } from '../../store/sound/soundThunks';
import { SPACE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

const PAUSE_MESSAGES: Record<PauseReason, string> = {
  call: 'Paused for your call.',
  headphones: 'Paused because your headphones disconnected.',
};

export function PlaybackControls() {
  const dispatch = useAppDispatch();
  const session = useAppSelector(selectSoundscapeSession);
  const hasFailed = useAppSelector(selectHasSoundscapeFailed);
  const soundId = useAppSelector(
    state => state.settings.soundId ?? DEFAULT_SOUND_ID
  );
  const { name } = SOUNDSCAPES[soundId];
  const handlePlay = () => dispatch(playSoundscape(soundId));
  const handleStop = () => dispatch(stopSoundscape());
  return (
    <View style={styles.controls}>
      <View style={styles.buttons}>
        {session?.pauseReason === 'headphones' && (
          <Button label="Resume" onPress={handlePlay} style={styles.button} />
        )}
        <Button
          label={session ? 'Stop' : `Play ${name}`}
          tone={session ? 'secondary' : 'primary'}
          onPress={session ? handleStop : handlePlay}
          style={styles.button}
        />
      </View>
      {session?.pauseReason && (
        <AppText variant="footnote" color="textMuted" style={styles.message}>
          {PAUSE_MESSAGES[session.pauseReason]}
        </AppText>
      )}
      {hasFailed && (
        <AppText
          role="alert"
          variant="footnote"
          color="danger"
          style={styles.message}
        >
          {name} could not be played. Try again, or restart Nodkin.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACE.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  button: { flexGrow: 1, minWidth: '45%' },
  message: { paddingHorizontal: SPACE.lg },
});
