import { useEffect, type ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedProps, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { Rect } from "react-native-svg";
import type { Tone } from "../../constants/theme";
import { useTheme } from "./theme";

const AnimatedRect = Animated.createAnimatedComponent(Rect);

interface Props {
  readonly value: number;
  readonly max?: number;
  /** What a screen reader calls it. */
  readonly label: string;
  /** Where the fill starts out, to show a change that has just happened. */
  readonly from?: number;
  /** A notch at the value to aim for. */
  readonly goal?: number;
  readonly tone?: Tone;
  /** White, for a header or a coloured card. */
  readonly onSolid?: boolean;
  readonly height?: number;
}

function percentOf(value: number, max: number): number {
  return max > 0 ? Math.min(100, Math.max(0, (100 * value) / max)) : 0;
}

export function ProgressBar({
  value,
  max = 100,
  label,
  from,
  goal,
  tone = "accent",
  onSolid,
  height = 8,
}: Props): ReactElement {
  const { colors, tones } = useTheme();
  const target = percentOf(value, max);
  const percent = useSharedValue(percentOf(from ?? value, max));
  const fill = useAnimatedProps(() => ({ width: `${percent.get()}%` }));

  useEffect(() => {
    percent.set(withTiming(target, { duration: 600 }));
  }, [percent, target]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={Math.min(value, max)}
    >
      <Svg width="100%" height={height}>
        <Rect
          width="100%"
          height={height}
          rx={height / 2}
          fill={onSolid ? colors.shade : colors.line}
        />
        <AnimatedRect
          animatedProps={fill}
          height={height}
          rx={height / 2}
          fill={onSolid ? colors.onSolid : tones[tone].ink}
        />
        {goal !== undefined && (
          <Rect
            x={`${percentOf(goal, max)}%`}
            width={2}
            height={height}
            fill={value > goal ? colors.card : colors.outline}
          />
        )}
      </Svg>
    </View>
  );
}
