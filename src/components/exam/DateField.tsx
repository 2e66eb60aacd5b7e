import DateTimePicker from "@react-native-community/datetimepicker";
import { useState, type ReactElement } from "react";
import { Platform } from "react-native";
import { dayOf, midnightOf } from "../../domain/learning/days";
import { formatLongDate } from "../../domain/learning/wording";
import { Button } from "../ui/Button";
import { useTheme } from "../ui/theme";
import type { DateFieldProps } from "./date-field-props";

/** The system's calendar: a dialog on Android, and set into the screen on iOS. */
export function DateField({ label, value, min, max, onChange }: DateFieldProps): ReactElement {
  const { colors } = useTheme();
  const [open, setOpen] = useState(false);
  const shown = value ? formatLongDate(value) : "Choose a date";
  return (
    <>
      <Button
        variant="secondary"
        icon="calendar"
        label={shown}
        aria-label={`${label}: ${shown}`}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === "ios" ? "inline" : "default"}
          accentColor={colors.accent}
          value={midnightOf(value || min)}
          minimumDate={midnightOf(min)}
          maximumDate={midnightOf(max)}
          onDismiss={() => setOpen(false)}
          onValueChange={(_, date) => {
            // iOS reports each turn of its month wheel, so there the calendar stays open.
            setOpen(Platform.OS === "ios");
            onChange(dayOf(date));
          }}
        />
      )}
    </>
  );
}
