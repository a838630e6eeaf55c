// Asks before a destructive action.

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet, type SheetVisibility } from './Sheet';

interface Props extends SheetVisibility {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  ...sheetProps
}: Props) {
  function handleConfirm() {
    onConfirm();
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      <AppText color="textMuted">{message}</AppText>
      <Button tone="danger" label={confirmLabel} onPress={handleConfirm} />
      <Button tone="secondary" label="Cancel" onPress={sheetProps.onClose} />
    </Sheet>
  );
}
