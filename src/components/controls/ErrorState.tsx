import type { ReactNode } from "react";

import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { ScrollColumn } from "./ScrollColumn";
import { ErrorIllustration } from "../../artwork/identity/ErrorIllustration";

type ErrorStateProps = {
  title: string;
  message?: string;
  retryLabel?: string;
  onRetry: () => void;
};

export function ErrorState({
  title,
  message = "Nothing has been changed or deleted. If your phone is full, free some space first.",
  retryLabel = "Try again",
  onRetry
}: ErrorStateProps): ReactNode {
  return (
    <ScrollColumn>
      <EmptyState Illustration={ErrorIllustration} title={title} message={message}>
        <Button label={retryLabel} onPress={onRetry} />
      </EmptyState>
    </ScrollColumn>
  );
}
