import { Component, type ContextType, type ReactNode } from 'react';
import { DeviceServicesContext } from '../../hooks/useDeviceServices';
import { Button, IconTile } from '../ui';
import { OverlayScreen } from './OverlayScreen';

interface ErrorBoundaryProps {
  /** Leaves the broken screen. Without it, the fallback offers only a retry. */
  onBack?: () => void;
  children: ReactNode;
}

/** Reports an error that `children` throw while rendering, and shows a way back. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  static contextType = DeviceServicesContext;

  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    const services = this.context as ContextType<typeof DeviceServicesContext>;
    services?.crashReporter.recordError(error);
  }

  render(): ReactNode {
    const { onBack, children } = this.props;
    if (!this.state.hasError) return children;
    return (
      <OverlayScreen
        illustration={<IconTile icon="error-outline" tone="danger" size={88} isRound />}
        title="Something went wrong"
        message="We couldn’t show this screen. If you were sending money, check Transactions before you send it again."
      >
        <Button
          icon="refresh"
          label="Try again"
          onPress={() => this.setState({ hasError: false })}
        />
        {onBack && <Button variant="neutral" label="Go back" onPress={onBack} />}
      </OverlayScreen>
    );
  }
}
