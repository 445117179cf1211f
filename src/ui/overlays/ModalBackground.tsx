import {createContext, useCallback, useContext, useEffect, useState} from 'react';
import type {ReactNode} from 'react';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {Column} from '../layout/flex';

/** Returns the function that unregisters the modal. */
type RegisterModal = () => () => void;

const RegisterModalContext = createContext<RegisterModal | null>(null);

/**
 * Hides `children` from screen readers while a dialog or sheet is open. Paper's `Modal` sets only
 * `accessibilityViewIsModal`, which Android ignores.
 */
export function ModalBackground({children}: {children: ReactNode}): ReactNode {
  const [modalCount, setModalCount] = useState(0);

  const registerModal = useCallback(() => {
    setModalCount(count => count + 1);
    return () => setModalCount(count => count - 1);
  }, []);

  return (
    <RegisterModalContext value={registerModal}>
      {/* If this view were flattened, each `aria-hidden` change would reparent the native stack. */}
      <Column isFlexible collapsable={false} aria-hidden={modalCount > 0}>
        {children}
      </Column>
    </RegisterModalContext>
  );
}

/** Announces `title` and hides the `ModalBackground` until the calling component unmounts. */
export function useModalAccessibility(title: string): void {
  const registerModal = useContext(RegisterModalContext);
  if (registerModal === null) {
    throw new Error('useModalAccessibility requires a ModalBackground');
  }
  useEffect(() => registerModal(), [registerModal]);
  useAnnouncement(title);
}
