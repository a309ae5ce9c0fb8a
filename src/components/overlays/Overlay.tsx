import {useLayoutEffect, type ReactNode} from 'react';
import {Modal, type ModalProps} from 'react-native';
import {shieldLastTap} from './doubleTap';

/** A `Modal` that a double tap neither lands on as it opens nor falls through as it closes. */
export function Overlay({visible = true, ...props}: ModalProps): ReactNode {
  useLayoutEffect(() => {
    if (!visible) return;
    shieldLastTap();
    return shieldLastTap;
  }, [visible]);
  return <Modal visible={visible} {...props} />;
}
