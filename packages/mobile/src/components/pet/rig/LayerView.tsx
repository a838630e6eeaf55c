// Renders a layer and its children as nested views.

import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getPivot } from '../../../animation/layer';
import type { Bounds, Point } from '../../../animation/stage';
import { FacePart } from './FacePart';
import type { FaceValues } from './faceValues';
import type { MotionNode, RigNode } from './rigNodes';
import { StillPicture } from './StillPicture';

interface Props {
  node: RigNode;
  face: FaceValues;
  /** The stage coordinates of the parent view's top left corner. */
  origin: Point;
  /** Points for each stage unit. */
  scale: number;
}

interface MovingViewProps {
  transform: MotionNode['transform'];
  frame: ViewStyle;
  scale: number;
  children: ReactNode;
}

/**
 * A view turns about its centre. So a moving layer is a small empty view
 * centred on the pivot, which its pictures overflow.
 */
const ANCHOR_RADIUS = 2;

function MovingView({ transform, frame, scale, children }: MovingViewProps) {
  const animatedStyle = useAnimatedStyle(() => {
    const current = transform.get();
    if (current === null) return { opacity: 0 };
    return {
      opacity: current.opacity,
      transform: [
        { translateX: current.x * scale },
        { translateY: current.y * scale },
        { rotate: `${current.rotation}deg` },
        { scaleX: current.scaleX },
        { scaleY: current.scaleY },
      ],
    };
  });
  return (
    <Animated.View style={[styles.layer, frame, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

function getFrame([x, y, width, height]: Bounds, origin: Point, scale: number) {
  return {
    left: (x - origin[0]) * scale,
    top: (y - origin[1]) * scale,
    width: width * scale,
    height: height * scale,
  };
}

function LayerContent({ node, face, origin, scale }: Props) {
  const { bounds, svg, facePart, testID } = node.layer;
  return (
    <>
      {bounds && (
        <View
          testID={testID}
          style={[styles.layer, getFrame(bounds, origin, scale)]}
        >
          {svg !== undefined && <StillPicture svg={svg} bounds={bounds} />}
          {facePart && <FacePart part={facePart} bounds={bounds} face={face} />}
        </View>
      )}
      {node.children.map((child, index) => (
        <LayerView
          key={index}
          node={child}
          face={face}
          origin={origin}
          scale={scale}
        />
      ))}
    </>
  );
}

export const LayerView = memo(function LayerView(props: Props) {
  const { node, origin, scale } = props;
  if (node.transform === null) return <LayerContent {...props} />;
  const [pivotX, pivotY] = getPivot(node.layer);
  const anchorOrigin: Point = [pivotX - ANCHOR_RADIUS, pivotY - ANCHOR_RADIUS];
  const anchor: Bounds = [
    ...anchorOrigin,
    2 * ANCHOR_RADIUS,
    2 * ANCHOR_RADIUS,
  ];
  return (
    <MovingView
      transform={node.transform}
      frame={getFrame(anchor, origin, scale)}
      scale={scale}
    >
      <LayerContent {...props} origin={anchorOrigin} />
    </MovingView>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute' },
});
