import { Component, type ReactElement, type ReactNode } from 'react';
import { commonText } from '@/i18n/common';
import { shellText } from '@/i18n/shell';
import { useServices } from '@/services';
import { FailureView } from './FailureView';

interface CrashBoundaryProps {
  /** Without it, the way back is to mount `children` again. */
  onGoHome?: () => void;
  children: ReactNode;
}

/** React offers error boundaries only as classes. */
class ErrorBoundary extends Component<
  CrashBoundaryProps & { onError: (error: unknown) => void },
  { hasError: boolean }
> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    const { children, onGoHome } = this.props;
    if (!this.state.hasError) return children;
    const action = {
      label: onGoHome ? shellText.goHome : commonText.retry,
      onPress: (): void => {
        onGoHome?.();
        this.setState({ hasError: false });
      },
    };
    return <FailureView {...shellText.crash} action={action} />;
  }
}

/** Reports an error that `children` throw while rendering, and offers a way back. */
export function CrashBoundary(props: CrashBoundaryProps): ReactElement {
  const { crashReporter } = useServices();
  return <ErrorBoundary {...props} onError={(error) => crashReporter.reportError(error)} />;
}
