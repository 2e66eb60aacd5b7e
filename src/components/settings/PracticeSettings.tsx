import type { ReactElement } from "react";
import { GRADE_LEVELS, type Learner } from "../../domain/models/learner";
import { TIMED_SECONDS, type Settings } from "../../domain/models/settings";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { Pills } from "../ui/Pills";
import { SwitchRow } from "./SwitchRow";

interface Props {
  readonly settings: Settings;
  readonly gradeLevel: Learner["gradeLevel"];
  readonly onSettingsChange: (changes: Partial<Settings>) => void;
  readonly onGradeChange: (gradeLevel: Learner["gradeLevel"]) => void;
}

const GRADES = [
  ...GRADE_LEVELS.map((value) => ({ value, label: `${value}th` })),
  { value: null, label: "Not set" },
];

const LENGTHS = TIMED_SECONDS.map((value) => ({
  value,
  label: value <= 60 ? `${value} s` : `${value / 60} min`,
}));

export function PracticeSettings({
  settings,
  gradeLevel,
  onSettingsChange,
  onGradeChange,
}: Props): ReactElement {
  return (
    <Card>
      <AppText variant="strong">Grade level</AppText>
      <Pills label="Grade level" options={GRADES} value={gradeLevel} onChange={onGradeChange} />
      <AppText variant="strong">Timed practice length</AppText>
      <Pills
        label="Timed practice length"
        options={LENGTHS}
        value={settings.timedSeconds}
        onChange={(timedSeconds) => onSettingsChange({ timedSeconds })}
      />
      <SwitchRow
        label="Sound"
        value={settings.sound}
        onChange={(sound) => onSettingsChange({ sound })}
      />
    </Card>
  );
}
