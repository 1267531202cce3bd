import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { useRequiredContext } from './useRequiredContext';

const TOAST_DURATION_MS = 5000;

interface Toast {
  message: string;
  tone?: 'info' | 'success' | 'error';
  onPress?: () => void;
}

interface ToastActions {
  showToast(toast: Toast): void;
  hideToast(): void;
}

// Two contexts, so that showing a toast does not re-render the components that can show one.
const ToastActionsContext = createContext<ToastActions | null>(null);
const VisibleToastContext = createContext<Toast | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const actions = useMemo(() => ({ showToast: setToast, hideToast: () => setToast(null) }), []);

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    const timer = setTimeout(actions.hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, actions]);

  return (
    <ToastActionsContext value={actions}>
      <VisibleToastContext value={toast}>{children}</VisibleToastContext>
    </ToastActionsContext>
  );
}

export function useToast(): ToastActions {
  return useRequiredContext(ToastActionsContext, 'ToastProvider');
}

export function useVisibleToast(): Toast | null {
  return useContext(VisibleToastContext);
}
