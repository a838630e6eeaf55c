// Fills its parent with the pet and its caption.

import { useState } from 'react';
import {
  Dimensions,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';

import { useDelayedFalse } from '../../hooks/useDelayedFalse';
import { usePetPresentation } from '../../hooks/usePetPresentation';
import { CAPTION_HEIGHT, PetCaption } from './PetCaption';
import { PetTouchArea } from './PetTouchArea';
import { LiveBuddy } from './rig/LiveBuddy';
import { usePetControls } from './usePetControls';

interface Props {
  isVisible: boolean;
  onLongPress: () => void;
}

const WHEEL_PUT_DOWN_MS = 700;
const MAX_STAGE_SIZE = 680;

function getStageSize(width: number, height: number): number {
  const size = Math.min(width, height - CAPTION_HEIGHT, MAX_STAGE_SIZE);
  return Math.max(1, Math.floor(size));
}

export function PetStage({ isVisible, onLongPress }: Props) {
  const controls = usePetControls();
  const buddy = usePetPresentation('buddy');
  const props = usePetPresentation('props');
  const isPastime = usePetPresentation('pastimeId') !== undefined;
  const hasWheel = useDelayedFalse(
    usePetPresentation('hasWheel'),
    WHEEL_PUT_DOWN_MS
  );
  // The window's short side is the usual result of the first layout.
  const [size, setSize] = useState(() => {
    const { width, height } = Dimensions.get('window');
    return getStageSize(width, height);
  });

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A covered screen may be laid out with no size.
    if (layout.width > 0) setSize(getStageSize(layout.width, layout.height));
  }

  return (
    <View style={styles.stage} onLayout={handleLayout}>
      <View testID={isPastime ? 'pastime' : undefined} style={styles.content}>
        <PetTouchArea
          size={size}
          pointer={controls.pointer}
          onLongPress={onLongPress}
        >
          <LiveBuddy
            key={buddy.name}
            buddy={buddy}
            size={size}
            controls={controls}
            isActive={isVisible}
            props={props}
            hasWheel={hasWheel}
            hasGlow
            hasEffects
          />
        </PetTouchArea>
        <PetCaption />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  content: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
