// Arranges Home's parts for the window. The tree is the same in portrait and
// landscape, so rotating the phone does not restart the pet.

import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useHomeLayout } from '../../hooks/useHomeLayout';
import { usePixelDrift } from '../../hooks/usePixelDrift';
import { PALETTES, SPACE } from '../../theme/tokens';
import { AnimatedSlot } from './AnimatedSlot';
import { StageDimmer } from './StageDimmer';

interface Props {
  isVisible: boolean;
  header: ReactNode;
  pet: ReactNode;
  /** May render nothing, and the pet then takes its room. */
  panel: ReactNode;
}

export function HomeStage({ isVisible, header, pet, panel }: Props) {
  const { isLandscape, columnWidth, columnMargin } = useHomeLayout();
  const driftStyle = usePixelDrift(isVisible);
  const [hasPanel, setHasPanel] = useState(false);
  const isSideBySide = isLandscape && hasPanel;
  return (
    <View style={styles.stage} testID="home">
      <SafeAreaView style={styles.fill}>
        <Animated.View style={[styles.fill, driftStyle]}>
          {header}
          <AnimatedSlot
            style={
              isSideBySide
                ? [styles.petBeside, { right: columnWidth + columnMargin }]
                : styles.fill
            }
          >
            {pet}
          </AnimatedSlot>
          <View
            style={[
              styles.column,
              hasPanel && styles.spaced,
              isSideBySide && styles.fill,
              { width: columnWidth, marginRight: columnMargin },
            ]}
          >
            <View
              onLayout={event =>
                setHasPanel(event.nativeEvent.layout.height > 0)
              }
            >
              {panel}
            </View>
          </View>
        </Animated.View>
      </SafeAreaView>
      <StageDimmer isVisible={isVisible} />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: PALETTES.dark.background,
  },
  fill: { flex: 1 },
  spaced: { marginTop: SPACE.sm },
  petBeside: { position: 'absolute', top: 0, bottom: SPACE.sm, left: 0 },
  column: {
    alignSelf: 'flex-end',
    justifyContent: 'center',
    marginBottom: SPACE.md,
  },
});
