import { useDeferredValue, type ReactElement, type ReactNode } from "react";
import type { Tone } from "../../constants/theme";
import { DetailHeader } from "../ui/DetailHeader";
import { ProgressBar } from "../ui/ProgressBar";

interface Props {
  readonly label: string;
  readonly title: string;
  readonly tone?: Tone;
  readonly done: number;
  readonly total: number;
  readonly right?: ReactNode;
}

/** The header of anything that is gone through in order: a set, a lesson or the placement test. */
export function SetHeader({ done, total, ...header }: Props): ReactElement {
  // The bar starts to animate after the verdict has painted.
  const deferredDone = useDeferredValue(done);
  return (
    <DetailHeader {...header}>
      <ProgressBar label="Progress" value={deferredDone} max={total} height={5} onSolid />
    </DetailHeader>
  );
}
