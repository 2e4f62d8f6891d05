import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { useDevice } from '../../device/DeviceContext';

function CrashScreen({ error, resetErrorBoundary }: FallbackProps) {
  return (
    <Screen>
      <ErrorState error={error} onRetry={resetErrorBoundary} />
    </Screen>
  );
}

/** Reports a rendering error and offers to start the screens again. */
export function CrashBoundary({ children }: PropsWithChildren) {
  const { crashReporter, splashScreen } = useDevice();

  function handleError(error: unknown) {
    crashReporter.reportError(error);
    splashScreen.hide().catch(crashReporter.reportError);
  }

  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={handleError}>
      {children}
    </ErrorBoundary>
  );
}
