import type { ReactElement } from "react";
import { View } from "react-native";
import { RADIUS, SPACE } from "../../constants/theme";
import type { Plan } from "../../domain/models/entitlement";
import { AppText } from "../ui/AppText";
import { Badge } from "../ui/Badge";
import { Icon } from "../ui/Icon";
import { themedStyles } from "../ui/theme";
import { Touchable } from "../ui/Touchable";

interface Props {
  readonly plans: readonly Plan[];
  readonly selected: Plan;
  readonly disabled: boolean;
  readonly onSelect: (plan: Plan) => void;
}

export const PLAN_NAMES = { month: "Monthly", year: "Yearly" } as const;

/** Rounded down, so that it never promises more than it saves. */
function getPercentSaved(plan: Plan, plans: readonly Plan[]): number {
  const monthly = plans.find(({ period }) => period === "month");
  if (plan.period !== "year" || !monthly) return 0;
  return Math.floor(100 - (100 * plan.priceInMinorUnits) / (12 * monthly.priceInMinorUnits));
}

export function PlanChoice({ plans, selected, disabled, onSelect }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.group}>
      {plans.map((plan) => {
        const isSelected = plan === selected;
        const saved = getPercentSaved(plan, plans);
        return (
          <Touchable
            key={plan.productId}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onSelect(plan)}
            style={[styles.plan, isSelected && styles.selected]}
          >
            <Icon
              name={isSelected ? "check-circle" : "circle"}
              size={22}
              color={isSelected ? "accent" : "outline"}
            />
            <View style={styles.details}>
              <View style={styles.price}>
                <AppText variant="strong">{PLAN_NAMES[plan.period]}</AppText>
                <AppText color="muted">
                  {plan.price} a {plan.period}
                </AppText>
              </View>
              {saved > 0 && <Badge label={`Save ${saved}%`} />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  group: { gap: SPACE.sm },
  plan: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderWidth: 2,
    borderColor: colors.line,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent },
  details: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACE.xs,
  },
  price: { flexShrink: 1 },
}));
