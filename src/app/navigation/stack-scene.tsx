import type { ReactNode } from "react";

export interface StackSceneProps {
  readonly freezeOnBlur?: boolean;
  readonly children: ReactNode;
}

/** On phones, react-native-screens implements the `freezeOnBlur` option itself. */
export function StackScene({ children }: StackSceneProps): ReactNode {
  return children;
}
