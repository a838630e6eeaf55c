// One live buddy in the picker. Choosing it plays a sample of its voice.

import Volume2 from 'lucide-react-native/icons/volume-2';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { compileClip } from '../../buddies/compileClip';
import { REST_CLIPS } from '../../buddies/sharedClips/restClips';
import type { Buddy } from '../../buddies/types';
import { useRuntime } from '../../context/RuntimeContext';
import { useTheme } from '../../context/ThemeContext';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { LiveBuddy } from './rig/LiveBuddy';
import { useRigControls } from './rig/useRigControls';

interface Props {
  buddy: Buddy;
  isSelected: boolean;
  onSelect: () => void;
}

const MIN_CARD_WIDTH = 136;
/** The stage's empty margins overflow a narrow card. */
const BUDDY_SIZE = 164;

export function BuddyCard({ buddy, isSelected, onSelect }: Props) {
  const { colors } = useTheme();
  const { voice } = useRuntime().services.sound;
  const controls = useRigControls(() =>
    compileClip(buddy, REST_CLIPS.idle, 'sustained')
  );
  const previewCountRef = useRef(0);

  function playPreview() {
    const previewIndex = previewCountRef.current++;
    const clips = Object.values(buddy.mannerisms.taps);
    const keyframes = clips[previewIndex % clips.length]?.start ?? [];
    const start = [...keyframes, ...REST_CLIPS.idle.start];
    controls.sequence.set(compileClip(buddy, { start }, 'sustained'));

    const lines = [...buddy.voicePack.greeting, ...buddy.voicePack.tap];
    const line = lines[previewIndex % lines.length];
    if (line && voice.playLine(line, { interrupt: true })) {
      controls.mouthEnvelope.set([...line.mouthEnvelope]);
    }
  }

  function handleSelect() {
    onSelect();
    playPreview();
  }

  return (
    <View style={styles.cell}>
      <Touchable
        role="radio"
        aria-checked={isSelected}
        label={`${buddy.name}, ${buddy.personality}`}
        onPress={handleSelect}
        style={[
          styles.card,
          {
            backgroundColor: colors.card,
            borderColor: isSelected ? buddy.accent : colors.card,
          },
        ]}
      >
        <View style={styles.stage}>
          <LiveBuddy
            buddy={buddy}
            size={BUDDY_SIZE}
            controls={controls}
            isActive
            hasGlow
          />
        </View>
        <AppText variant="title" style={isSelected && { color: buddy.accent }}>
          {buddy.name}
        </AppText>
        <AppText variant="label" style={styles.personality}>
          {buddy.personality}
        </AppText>
        <AppText variant="footnote" color="textMuted" style={styles.voice}>
          {buddy.voiceDescription}
        </AppText>
      </Touchable>
      <Touchable
        label={`Hear ${buddy.name}`}
        onPress={playPreview}
        style={styles.preview}
      >
        <Volume2 size={20} color={colors.textMuted} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexBasis: MIN_CARD_WIDTH },
  stage: {
    pointerEvents: 'none',
    marginHorizontal: -SPACE.lg,
    marginVertical: -SPACE.md,
  },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    paddingBottom: SPACE.md,
    borderWidth: 2,
    borderRadius: RADIUS.xl,
  },
  personality: { textTransform: 'capitalize' },
  voice: { paddingHorizontal: SPACE.xs, textAlign: 'center' },
  preview: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
