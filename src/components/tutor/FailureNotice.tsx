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
  readonly onRetry: () => void;
}

export function FailureNotice({ decline, onOpenLesson, onRetry }: Props): ReactElement {
  const skillId = decline?.skillId;
  const lessonAction = skillId && {
    label: `Lesson: ${skillOutline(skillId).title}`,
    onPress: () => onOpenLesson(skillId),
  };
  return (
    <Banner
      tone="warning"
      title="The tutor can't answer right now"
      message={
        decline?.message ??
        "Check your connection. Lessons and Check my work still work without one."
      }
      action={decline ? lessonAction : { label: "Try again", onPress: onRetry }}
    >
      <AppText variant="caption" color="muted">
        {decline ? "This did not use an ask." : "Trying again costs no extra ask."}
      </AppText>
    </Banner>
  );
}
