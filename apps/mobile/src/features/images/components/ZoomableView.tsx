import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

interface ZoomableViewProps {
  /** Reports a horizontal swipe while not zoomed: 1 for the next content, -1 for the previous. */
  onSwipe(step: number): void;
  children: ReactNode;
}

/** Zooms `children` by pinch or double tap, and pans them while zoomed. */
export function ZoomableView({ onSwipe, children }: ZoomableViewProps): ReactNode {
  const size = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const setOffset = (x: number, y: number): void => {
    "worklet";
    const overflowRatio = (scale.value - 1) / 2;
    const maxX = size.value.width * overflowRatio;
    const maxY = size.value.height * overflowRatio;
    offsetX.value = clamp(x, -maxX, maxX);
    offsetY.value = clamp(y, -maxY, maxY);
  };
  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    const nextScale = clamp(scale.value * scaleChange, 1, MAX_SCALE);
    const ratio = nextScale / scale.value;
    scale.value = nextScale;
    setOffset(offsetX.value * ratio, offsetY.value * ratio);
  });
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      if (scale.value > 1) setOffset(offsetX.value + changeX, offsetY.value + changeY);
      else offsetX.value += changeX;
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (scale.value > 1) return;
      offsetX.value = withTiming(0);
      if (isCompleted && Math.abs(translationX) > MIN_SWIPE_DISTANCE)
        scheduleOnRN(onSwipe, -Math.sign(translationX));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart(() => {
      scale.value = withTiming(scale.value > 1 ? 1 : DOUBLE_TAP_SCALE);
      offsetX.value = withTiming(0);
      offsetY.value = withTiming(0);
    });
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.value },
      { translateY: offsetY.value },
      { scale: scale.value },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        className="flex-1 overflow-hidden"
        onLayout={({ nativeEvent: { layout } }) =>
          size.set({ width: layout.width, height: layout.height })
        }
      >
        <Animated.View style={[StyleSheet.absoluteFill, transformStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
