import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

export interface OverlayProps {
  label: string;
  onRequestClose: () => void;
  children: ReactNode;
}

/** Above every screen. It holds the focus, and hears Android's Back and a keyboard's Escape. */
export function Overlay({ label, onRequestClose, children }: OverlayProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
