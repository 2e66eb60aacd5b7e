import type { ReactElement } from "react";
import type { SkillId } from "../../domain/models/course";
import { skillOutline } from "../../domain/models/outline";
import type { TutorDecline } from "../../domain/models/tutor";
import { AppText } from "../ui/AppText";
import { Banner } from "../ui/Banner";

interface Props {
  /** Missing when the server could not be reached. */
  readonly decline?: TutorDecline;
  readonly onOpenLesson: (skillId: SkillId) => void;
  readonly onCheckWork: () => void;
}

export function FailureNotice({ decline, onOpenLesson, onCheckWork }: Props): ReactElement {
  const skillId = decline?.skillId;
  const lessonAction = skillId && {
    label: `Lesson: ${skillOutline(skillId).title}`,
    onPress: () => onOpenLesson(skillId),
  };
  return (
    <Banner
      tone="warning"
      title="The tutor can't answer right now"
      message={decline?.message ?? "Try again in a moment. Check my work needs no connection."}
      action={decline ? lessonAction : { label: "Check my work", onPress: onCheckWork }}
    >
      <AppText variant="caption" color="muted">
        This did not use an ask, and your text is still below.
      </AppText>
    </Banner>
  );
}
