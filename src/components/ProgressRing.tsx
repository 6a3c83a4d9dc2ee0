import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const FILL_ANIMATION = { duration: 700, easing: Easing.out(Easing.cubic) };

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  size: number;
  strokeWidth: number;
  color: string;
  trackColor: string;
  /** Read by screen readers in place of `children`. */
  label: string;
  children: ReactNode;
}

export function ProgressRing({
  progress,
  size,
  strokeWidth,
  color,
  trackColor,
  label,
  children,
}: ProgressRingProps): ReactElement {
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };

  const animatedProgress = useSharedValue(0);
  useEffect(() => {
    animatedProgress.set(withTiming(progress, FILL_ANIMATION));
  }, [animatedProgress, progress]);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedProgress.get()),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.arcs}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={trackColor} />
          {progress > 0 && (
            <AnimatedCircle
              {...circle}
              stroke={color}
              strokeLinecap="round"
              strokeDasharray={[circumference, circumference]}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
