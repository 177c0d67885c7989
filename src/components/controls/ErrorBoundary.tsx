import { Component, type PropsWithChildren, type ReactNode } from "react";

import { ErrorState } from "./ErrorState";
import { Screen } from "./Screen";

type ErrorBoundaryProps = PropsWithChildren<{ onError?: () => void }>;

type ErrorBoundaryState = { hasError: boolean };

/** Remounts its children when the user chooses to continue. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(): void {
    this.props.onError?.();
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <ErrorState
          title="Something went wrong"
          message="Your saved cards are still here."
          retryLabel="Back to your cards"
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
