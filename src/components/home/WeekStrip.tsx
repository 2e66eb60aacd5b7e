import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { RADIUS } from "../../constants/theme";
import type { Progress, WeekDay } from "../../domain/learning/progress";
import { STREAK_GOAL } from "../../domain/learning/streak";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { themedStyles, useTheme } from "../ui/theme";

const WEEKDAYS = ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday"];

const SPOKEN: Readonly<Record<WeekDay["status"], string>> = {
  done: "goal met",
  frozen: "kept by a freeze",
  missed: "goal not met",
  open: "still to do",
};

const SIZE = 36;
const RING_WIDTH = 3;
const RING_RADIUS = (SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

type Props = Pick<Progress, "week" | "today" | "questionsToday">;

/** This week's days. Today's ring fills on the way to the streak's goal. */
export function WeekStrip({ week, today, questionsToday }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.week}>
      {week.map(({ day, status }, weekday) => (
        <View
          key={day}
          accessible
          role="img"
          aria-label={`${day === today ? "Today" : WEEKDAYS[weekday]}: ${SPOKEN[status]}`}
          style={[styles.day, status === "done" && styles.done]}
        >
          {status === "done" && <Icon name="check" color="brand" />}
          {status === "frozen" && <Icon name="shield" size={17} color="onSolid" />}
          {(status === "missed" || status === "open") && (
            <AppText variant="captionStrong" color="onSolid">
              {WEEKDAYS[weekday]?.charAt(0)}
            </AppText>
          )}
          {status === "open" && day === today && <Ring share={questionsToday / STREAK_GOAL} />}
        </View>
      ))}
    </View>
  );
}

function Ring({ share }: { readonly share: number }): ReactElement {
  const { colors } = useTheme();
  const middle = SIZE / 2;
  const ring = {
    cx: middle,
    cy: middle,
    r: RING_RADIUS,
    fill: "none",
    stroke: colors.onSolid,
    strokeWidth: RING_WIDTH,
  };
  return (
    <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
      <Circle {...ring} opacity={0.4} />
      <Circle
        {...ring}
        strokeDasharray={[share * RING_LENGTH, RING_LENGTH]}
        transform={`rotate(-90 ${middle} ${middle})`}
      />
    </Svg>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  week: { flexDirection: "row", justifyContent: "space-between" },
  day: {
    width: SIZE,
    height: SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    backgroundColor: colors.shade,
  },
  done: { backgroundColor: colors.onSolid },
}));
