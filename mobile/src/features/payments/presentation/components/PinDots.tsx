import {PIN_DIGITS} from '@amps/core';
import {useEffect, type ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

const PLACES = Array.from({length: PIN_DIGITS}, (_, place) => place);
const SWINGS = [-10, 10, -6, 6, 0];

interface PinDotsProps {
  filled: number;
  /** The number of the try that was just refused, or 0. The dots shake once for each. */
  refusedTry: number;
}

export function PinDots({filled, refusedTry}: PinDotsProps): ReactElement {
  const offset = useSharedValue(0);
  const style = useAnimatedStyle(() => ({transform: [{translateX: offset.value}]}));

  // Reanimated skips this when the phone is set to reduce motion.
  useEffect(() => {
    if (refusedTry) offset.value = withSequence(...SWINGS.map(x => withTiming(x, {duration: 60})));
  }, [offset, refusedTry]);

  return (
    <Animated.View testID="pin-dots" style={style}>
      <View className="flex-row gap-4">
        {PLACES.map(place => (
          <View
            key={place}
            className={`h-4 w-4 rounded-full border-2 ${place < filled ? 'border-accent bg-accent' : 'border-muted'}`}
          />
        ))}
      </View>
    </Animated.View>
  );
}
