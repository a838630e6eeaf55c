// Home's line about the soundscape, such as "Rain · 24 min left".

import { SOUNDSCAPES } from '../../config/sound';
import { useSoundscapeText } from '../../hooks/useSoundscapeText';
import { useAppSelector } from '../../hooks/useStore';
import type { SoundscapeSession } from '../../services/sound/soundscapeController';
import { selectSoundscapeSession } from '../../store/sound/soundSlice';
import { AppText } from '../common/AppText';
import { formatTimeLeft } from './soundscapeText';

function StatusLine({ session }: { session: SoundscapeSession }) {
  const { name } = SOUNDSCAPES[session.soundId];
  const timeLeft = useSoundscapeText(formatTimeLeft);
  const detail = session.pauseReason === null ? timeLeft : 'paused';
  return (
    <AppText variant="footnote" color="textMuted" testID="soundscape-status">
      {detail === null ? name : `${name} · ${detail}`}
    </AppText>
  );
}

/** Renders nothing, and runs no timer, while the soundscape is stopped. */
export function SoundscapeStatus() {
  const session = useAppSelector(selectSoundscapeSession);
  return session === null ? null : <StatusLine session={session} />;
}
