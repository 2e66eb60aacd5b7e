import type { SkillId } from "../../../models/course";
import type { Markup } from "../../../typeset/markup";

export interface MistakeEntry {
  /** The skill whose practice targets it. */
  readonly skillId: SkillId;
  readonly title: string;
  /** One sentence on what went wrong. It holds no numbers, so it gives no answer away. */
  readonly cause: Markup;
  readonly advice: Markup;
}
