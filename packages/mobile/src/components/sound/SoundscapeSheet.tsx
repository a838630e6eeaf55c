// The sheet for choosing, playing and timing a soundscape.

import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectPlayingSoundId } from '../../store/sound/soundSlice';
import { playSoundscape } from '../../store/sound/soundThunks';
import { Section } from '../common/Section';
import { Sheet, type SheetVisibility } from '../common/Sheet';
import { PlaybackControls } from './PlaybackControls';
import { SleepTimerSection } from './SleepTimerSection';
import { SoundscapeGrid } from './SoundscapeGrid';
import { VolumeRow } from './VolumeRow';

export function SoundscapeSheet(visibility: SheetVisibility) {
  const dispatch = useAppDispatch();
  const selectedId = useAppSelector(state => state.settings.soundId);
  const playingId = useAppSelector(selectPlayingSoundId);
  return (
    <Sheet title="Soundscapes" {...visibility}>
      <SoundscapeGrid
        selectedId={selectedId}
        isPlaying={playingId !== null}
        onSelect={soundId => dispatch(playSoundscape(soundId))}
      />
      <PlaybackControls />
      <Section title="Volume">
        <VolumeRow />
      </Section>
      <SleepTimerSection />
    </Sheet>
  );
}
