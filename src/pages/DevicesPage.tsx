import type {ReactNode} from 'react';
import {Devices} from '../features/account';

export default function DevicesPage(): ReactNode {
  return <Devices />;
}
