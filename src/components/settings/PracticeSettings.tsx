import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { MIN_TARGET, SPACE } from "../../constants/theme";
import { GRADE_LEVELS, type Learner } from "../../domain/models/learner";
import { TIMED_SECONDS, type Settings } from "../../domain/models/settings";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Pills } from "../ui/Pills";
import { SwitchRow } from "./SwitchRow";

interface Props {
  readonly settings: Settings;
  readonly gradeLevel: Learner["gradeLevel"];
  readonly onSettingsChange: (changes: Partial<Settings>) => void;
  readonly onGradeChange: (gradeLevel: Learner["gradeLevel"]) => void;
}

const GRADE_OPTIONS = GRADE_LEVELS.map((value) => ({ value, label: `${value}th` }));

const DURATION_OPTIONS = TIMED_SECONDS.map((value) => ({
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
      <View style={styles.gradeHeader}>
        <AppText variant="strong">Grade level</AppText>
        {gradeLevel === null ? (
          <AppText variant="caption" color="muted">
            Optional
          </AppText>
        ) : (
          <Button
            label="Clear"
            aria-label="Clear grade level"
            variant="text"
            onPress={() => onGradeChange(null)}
          />
        )}
      </View>
      <Pills
        label="Grade level"
        options={GRADE_OPTIONS}
        value={gradeLevel}
        onChange={onGradeChange}
      />
      <AppText variant="strong">Timed practice length</AppText>
      <Pills
        label="Timed practice length"
        options={DURATION_OPTIONS}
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

const styles = StyleSheet.create({
  gradeHeader: {
    minHeight: MIN_TARGET,
    marginVertical: -SPACE.sm,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "space-between",
  },
});
