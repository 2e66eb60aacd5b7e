import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo, View, type ViewProps } from "react-native";

interface Props extends ViewProps {
  /** The words of the children. */
  readonly message: string;
}

/** Content that is read out when it appears: by its role on the web, and by a call on phones. */
export function LiveMessage({ message, ...view }: Props): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return <View role="alert" {...view} />;
}
