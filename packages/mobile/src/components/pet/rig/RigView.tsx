// Shows a rig on a square stage.

import { StyleSheet, View } from 'react-native';

import { STAGE, type Point } from '../../../animation/stage';
import { LayerView } from './LayerView';
import type { Rig } from './useRig';

interface Props {
  rig: Rig;
  /** The stage's side, in points. */
  size: number;
}

const STAGE_ORIGIN: Point = [STAGE.x, STAGE.y];

export function RigView({ rig, size }: Props) {
  return (
    <View aria-hidden style={[styles.stage, { width: size, height: size }]}>
      {Object.entries(rig.nodes).map(([partName, node]) => (
        <LayerView
          key={partName}
          node={node}
          face={rig.face}
          origin={STAGE_ORIGIN}
          scale={size / STAGE.size}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { pointerEvents: 'none' },
});
