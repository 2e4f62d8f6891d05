import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { Toast } from './Toast';
import {
  ShowToastContext,
  ToastHostContext,
  type ShowToast,
  type ToastContent,
  type ToastTone,
} from './ToastContext';

const DURATION_MS: Record<ToastTone, number> = {
  success: 3500,
  info: 5000,
  error: 7000,
};

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const [outletIds, setOutletIds] = useState<string[]>([]);
  const activeOutletId = outletIds[0];

  const showToast = useCallback<ShowToast>((message, tone = 'success') => {
    setToast({ message, tone });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  const registerOutlet = useCallback((outletId: string) => {
    setOutletIds(ids => [outletId, ...ids]);
    return () => setOutletIds(ids => ids.filter(id => id !== outletId));
  }, []);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timer = setTimeout(() => setToast(null), DURATION_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  const host = useMemo(
    () => ({ toast, activeOutletId, registerOutlet }),
    [toast, activeOutletId, registerOutlet],
  );

  return (
    <ShowToastContext value={showToast}>
      <ToastHostContext value={host}>{children}</ToastHostContext>
      {toast && activeOutletId === undefined && <Toast {...toast} />}
    </ShowToastContext>
  );
}
