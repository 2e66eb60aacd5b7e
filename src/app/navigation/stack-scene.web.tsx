import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Freeze } from "react-freeze";
import type { StackSceneProps } from "./stack-scene";

/** Implements the `freezeOnBlur` option, so that an answer does not re-render covered screens. */
export function StackScene({ freezeOnBlur = false, children }: StackSceneProps): ReactElement {
  const isFocused = useIsFocused();
  return <Freeze freeze={freezeOnBlur && !isFocused}>{children}</Freeze>;
}
