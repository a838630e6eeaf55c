// Makes the pet touchable, and names it and its activity for screen readers.

import { type ReactNode, useMemo } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { useRuntime } from '../../context/RuntimeContext';
import { clamp } from '../../helpers/math';
import { usePetPresentation } from '../../hooks/usePetPresentation';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsLocked } from '../../store/drive/driveSlice';
import type { RigControls } from './rig/useRigAnimation';

interface Props {
  size: number;
  pointer: RigControls['pointer'];
  onLongPress: () => void;
  children: ReactNode;
}

const STROKE_DISTANCE = 12;
/** The face's height on the stage, and the gaze's reach, as shares of its side. */
const FACE_Y_FRACTION = 0.57;
const GAZE_REACH_FRACTION = 0.3;

const ACCESSIBILITY_ACTIONS = [
  { name: 'activate', label: 'Say hello' },
  { name: 'longpress', label: 'Choose a buddy' },
];

export function PetTouchArea({ size, pointer, onLongPress, children }: Props) {
  const { handleTap, startPetting, stopPetting } = useRuntime().services.pet;
  const isLocked = useAppSelector(selectIsLocked);
  const { name } = usePetPresentation('buddy');
  const description = usePetPresentation('description');

  const gesture = useMemo(() => {
    function followFinger({ x, y }: { x: number; y: number }) {
      'worklet';
      pointer.set([
        clamp((x / size - 0.5) / GAZE_REACH_FRACTION, -1, 1),
        clamp((y / size - FACE_Y_FRACTION) / GAZE_REACH_FRACTION, -1, 1),
      ]);
    }

    const stroke = Gesture.Pan()
      .enabled(!isLocked)
      .minDistance(STROKE_DISTANCE)
      .onBegin(followFinger)
      .onStart(() => scheduleOnRN(startPetting))
      .onUpdate(followFinger)
      .onFinalize(() => {
        pointer.set(null);
        scheduleOnRN(stopPetting);
      });
    const longPress = Gesture.LongPress()
      .enabled(!isLocked)
      .onStart(() => scheduleOnRN(onLongPress));
    const tap = Gesture.Tap()
      .enabled(!isLocked)
      .onStart(() => scheduleOnRN(handleTap));
    return Gesture.Race(stroke, longPress, tap);
  }, [
    handleTap,
    isLocked,
    onLongPress,
    pointer,
    size,
    startPetting,
    stopPetting,
  ]);

  function handleAccessibilityAction({
    nativeEvent,
  }: AccessibilityActionEvent) {
    if (isLocked) return;
    if (nativeEvent.actionName === 'longpress') onLongPress();
    else handleTap();
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="pet"
        accessible
        role="img"
        aria-label={`${name}, ${description}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
