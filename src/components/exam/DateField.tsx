import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState, type ReactElement } from "react";
import { Platform } from "react-native";
import { dayOf, midnightOf } from "../../domain/learning/days";
import { formatLongDate } from "../../domain/learning/wording";
import { Button } from "../ui/Button";
import { useTheme } from "../ui/theme";
import type { DateFieldProps } from "./date-field-props";

/** The system date picker: a dialog on Android, and an inline calendar on iOS. */
export function DateField({ label, value, min, max, onChange }: DateFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isCalendarVisible, setIsCalendarVisible] = useState(false);
  const buttonLabel = value ? formatLongDate(value) : "Choose a date";
  const pickerProps = {
    mode: "date",
    value: midnightOf(value || min),
    minimumDate: midnightOf(min),
    maximumDate: midnightOf(max),
    onValueChange: (_: unknown, date: Date) => onChange(dayOf(date)),
  } as const;

  function togglePicker(): void {
    if (Platform.OS === "android") return DateTimePickerAndroid.open(pickerProps);
    // The iOS calendar preselects `min` and emits no event when the selected day is tapped.
    if (!value) onChange(min);
    setIsCalendarVisible(!isCalendarVisible);
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="calendar"
        label={buttonLabel}
        aria-label={`${label}: ${buttonLabel}`}
        onPress={togglePicker}
      />
      {isCalendarVisible && (
        <DateTimePicker {...pickerProps} display="inline" accentColor={colors.accent} />
      )}
    </>
  );
}
