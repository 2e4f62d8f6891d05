import { useContext, useEffect, useId } from 'react';
import { Toast } from './Toast';
import { ToastHostContext } from './ToastContext';

/** Displays toasts inside a native modal, which covers the root view. */
export function ToastOutlet() {
  const host = useContext(ToastHostContext);
  const outletId = useId();
  const registerOutlet = host?.registerOutlet;

  useEffect(() => registerOutlet?.(outletId), [registerOutlet, outletId]);

  return host?.toast && host.activeOutletId === outletId ? (
    <Toast {...host.toast} />
  ) : null;
}
