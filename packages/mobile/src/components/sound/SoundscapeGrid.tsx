// The six soundscapes as tiles. Choosing one plays it.

import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Cat from 'lucide-react-native/icons/cat';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import MoonStar from 'lucide-react-native/icons/moon-star';
import WavesHorizontal from 'lucide-react-native/icons/waves-horizontal';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SOUND_IDS, type SoundId } from '../../config/settings';
import { SOUNDSCAPES } from '../../config/sound';
import { useTheme } from '../../context/ThemeContext';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

interface Props {
  selectedId: SoundId | null;
  isPlaying: boolean;
  onSelect: (soundId: SoundId) => void;
}

const ICONS: Record<SoundId, LucideIcon> = {
  purr: Cat,
  rain: CloudRain,
  drift: MoonStar,
  hush: WavesHorizontal,
  white: AudioLines,
  pink: AudioWaveform,
};

/** Above this font scale, a name no longer fits a third of a small phone. */
const MAX_THREE_COLUMN_FONT_SCALE = 1.7;

export function SoundscapeGrid({ selectedId, isPlaying, onSelect }: Props) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const flexBasis = fontScale > MAX_THREE_COLUMN_FONT_SCALE ? '45%' : '30%';
  return (
    <View role="radiogroup" aria-label="Sound" style={styles.grid}>
      {SOUND_IDS.map(soundId => {
        const Icon = ICONS[soundId];
        const { name } = SOUNDSCAPES[soundId];
        const isSelected = soundId === selectedId;
        const isFilled = isSelected && isPlaying;
        const color = isFilled ? 'onAccent' : 'text';
        const backgroundColor = isFilled ? colors.accent : colors.card;
        const borderColor =
          isSelected && !isPlaying ? colors.accentText : backgroundColor;
        return (
          <Touchable
            key={soundId}
            role="radio"
            aria-checked={isSelected}
            label={name}
            onPress={() => onSelect(soundId)}
            style={[styles.tile, { flexBasis, backgroundColor, borderColor }]}
          >
            <Icon size={26} color={colors[color]} />
            <AppText variant="caption" color={color} style={styles.name}>
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.lg,
    borderWidth: 2,
  },
  name: { textAlign: 'center' },
});
