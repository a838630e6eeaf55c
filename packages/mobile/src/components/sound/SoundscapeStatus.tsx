// Home's line about the soundscape, such as "Rain · 24 min left".

import type { SoundId } from '../../config/settings';
import { SOUNDSCAPES } from '../../config/sound';
import { useSoundscapeText } from '../../hooks/useSoundscapeText';
import { useAppSelector } from '../../hooks/useStore';
import { selectPlayingSoundId } from '../../store/sound/soundSlice';
import { AppText } from '../common/AppText';
import { formatTimeLeft } from './soundscapeText';

function StatusLine({ soundId }: { soundId: SoundId }) {
  const { name } = SOUNDSCAPES[soundId];
  const timeLeft = useSoundscapeText(formatTimeLeft);
  return (
    <AppText variant="footnote" color="textMuted" testID="soundscape-status">
      {timeLeft === null ? name : `${name} · ${timeLeft}`}
    </AppText>
  );
}

/** Renders nothing, and runs no timer, while the soundscape is silent. */
export function SoundscapeStatus() {
  const soundId = useAppSelector(selectPlayingSoundId);
  return soundId === null ? null : <StatusLine soundId={soundId} />;
}
