import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { ListSkeleton } from './ListSkeleton';

interface AsyncContentProps<Data> {
  /** Undefined until loaded. Loaded data stays visible when a refresh fails. */
  data: Data | undefined;
  error?: unknown;
  onRetry: () => void;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

export function AsyncContent<Data>({
  data,
  error,
  onRetry,
  skeleton = <ListSkeleton />,
  children,
}: AsyncContentProps<Data>): ReactNode {
  if (data !== undefined) {
    return children(data);
  }
  return error ? <ErrorState error={error} onRetry={onRetry} /> : skeleton;
}
