import type {ReactNode} from 'react';

export interface Question {
  title: string;
  message?: string;
  /** Names the action, as in "Block", and is never just "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export type ConfirmDialogView = (props: {
  question: Question;
  onAnswer: (confirmed: boolean) => void;
}) => ReactNode;
