import type { ReactNode } from 'react';

import { Button } from './Button';
import { Column } from './Layout';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends SheetProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmSheet(props: ConfirmSheetProps) {
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} title={props.title}>
      {props.message ? <Text color="secondary">{props.message}</Text> : null}
      {props.children}
      <Column gap="xs">
        <Button
          label={props.confirmLabel}
          variant={props.isDestructive ? 'destructive' : 'primary'}
          isLoading={props.isLoading}
          onPress={props.onConfirm}
        />
        <Button label={props.cancelLabel ?? 'Not now'} variant="text" onPress={props.onClose} />
      </Column>
    </Sheet>
  );
}
