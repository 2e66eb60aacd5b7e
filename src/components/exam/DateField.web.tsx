import type { ReactElement } from "react";
import { RADIUS } from "../../constants/theme";
import { useTheme } from "../ui/theme";
import type { DateFieldProps } from "./date-field-props";

/** The browser's own date field. */
export function DateField({ label, onChange, ...range }: DateFieldProps): ReactElement {
  const { colors, dark, type } = useTheme();
  return (
    <input
      type="date"
      aria-label={label}
      onChange={(event) => onChange(event.target.value)}
      style={{
        boxSizing: "border-box",
        width: "100%",
        minHeight: 48,
        padding: "8px 14px",
        border: `1px solid ${colors.outline}`,
        borderRadius: RADIUS.input,
        background: colors.card,
        color: colors.ink,
        colorScheme: dark ? "dark" : "light",
        font: `${type.strong.fontSize}px -apple-system, "Segoe UI", Roboto, Arial, sans-serif`,
      }}
      {...range}
    />
  );
}
