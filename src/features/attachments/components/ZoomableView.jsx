import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { NO_ZOOM, scaleZoom, translateZoom } from '../utils/zoomGeometry';

const DOUBLE_TAP_SCALE = 2.5;

/** Pinch, double-tap and drag within `size`. Setting `isZoomed` to false resets the zoom. */
export function ZoomableView({ size, isZoomed, onZoomChange, children }) {
  const zoom = useSharedValue(NO_ZOOM);

  useEffect(() => {
    if (!isZoomed) zoom.set(withTiming(NO_ZOOM));
  }, [isZoomed, zoom]);

  const pinch = Gesture.Pinch()
    .withTestId('pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      zoom.set(
        scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, size),
      );
    })
    .onEnd(() => {
      scheduleOnRN(onZoomChange, zoom.get().scale > 1);
    });

  // While it is disabled, a drag reaches the pager.
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      zoom.set(translateZoom(zoom.get(), { x: changeX, y: changeY }, size));
    });

  const doubleTap = Gesture.Tap()
    .withTestId('double-tap')
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(({ x, y }) => {
      const isZoomingIn = zoom.get().scale === 1;
      if (isZoomingIn) {
        zoom.set(
          withTiming(scaleZoom(NO_ZOOM, DOUBLE_TAP_SCALE, { x, y }, size)),
        );
      }
      scheduleOnRN(onZoomChange, isZoomingIn);
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  // The detector's view is not transformed, so gesture coordinates are in screen points.
  return (
    <GestureDetector
      gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}
      touchAction={isZoomed ? 'none' : 'pan-x'}
    >
      <View collapsable={false} style={size}>
        <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
