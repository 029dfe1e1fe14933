import { Button } from './button';
import { Sheet, SheetBody, SheetFooter } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps {
  readonly isOpen: boolean;
  readonly title: string;
  /** Names what will be lost or changed. */
  readonly message: string;
  readonly confirmLabel: string;
  readonly isDestructive?: boolean;
  readonly onConfirm: () => void;
  readonly onClose: () => void;
}

/** Confirming calls `onClose` and then `onConfirm`. */
export function ConfirmSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  isDestructive = true,
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <SheetBody>
        <Text color="textSecondary">{message}</Text>
      </SheetBody>
      <SheetFooter>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          onPress={() => {
            onClose();
            onConfirm();
          }}
        />
        <Button label="Cancel" variant="neutral" onPress={onClose} />
      </SheetFooter>
    </Sheet>
  );
}
