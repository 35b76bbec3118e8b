import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { Button, EmptyState, Screen } from '../ui';

/** A fault in one screen leaves the rest of the app usable. */
export class ScreenBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon={CircleAlert}
          tone="danger"
          title="This screen ran into a problem"
          message="Your money is not affected."
        >
          <Button
            label="Try again"
            variant="secondary"
            isSmall
            onPress={() => this.setState({ hasFailed: false })}
          />
        </EmptyState>
      </Screen>
    );
  }
}
