import type { ReactElement } from "react";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { GradientHeader } from "../ui/GradientHeader";
import { Screen } from "../ui/Screen";

interface Props {
  readonly title?: string;
  readonly message?: string;
  readonly onRetry: () => void;
  readonly onBack?: () => void;
}

/** Stands in for a screen that crashed or could not be loaded. */
export function Recovery({
  title = "Something went wrong",
  message = "This screen couldn't be shown. Your answers and progress are safe.",
  onRetry,
  onBack,
}: Props): ReactElement {
  return (
    <Screen header={<GradientHeader title="Like Terms" />}>
      <EmptyState
        icon="life-buoy"
        tone="warning"
        title={title}
        message={message}
        action={{ label: "Try again", onPress: onRetry }}
      >
        {onBack && <Button label="Go back" variant="text" onPress={onBack} />}
      </EmptyState>
    </Screen>
  );
}
