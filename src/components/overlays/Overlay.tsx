import {useLayoutEffect, type ReactNode} from 'react';
import {Modal, type ModalProps} from 'react-native';
import {useBack} from '../platform/useBack';
import {shieldLastTap} from './doubleTap';

type OverlayProps = Omit<ModalProps, 'onRequestClose'> & {onRequestClose: () => void};

/** A `Modal` that Back closes, and that a double tap neither lands on nor falls through. */
export function Overlay({visible = true, ...props}: OverlayProps): ReactNode {
  useBack(visible ? props.onRequestClose : null);
  useLayoutEffect(() => {
    if (!visible) return;
    shieldLastTap();
    return shieldLastTap;
  }, [visible]);
  return <Modal visible={visible} {...props} />;
}
