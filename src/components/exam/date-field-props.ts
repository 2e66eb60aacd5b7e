import type { DayKey } from "../../domain/models/day";

export interface DateFieldProps {
  /** The accessibility label. */
  readonly label: string;
  /** Empty until a date is selected. */
  readonly value: DayKey;
  readonly min: DayKey;
  readonly max: DayKey;
  readonly onChange: (day: DayKey) => void;
}
