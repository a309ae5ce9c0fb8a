import type {ReactNode} from 'react';
import {Verification} from '../features/verification';

export default function VerificationPage(): ReactNode {
  return <Verification />;
}
