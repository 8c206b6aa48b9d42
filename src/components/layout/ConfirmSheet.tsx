import { strings } from '@/i18n/strings';

import { Button } from '../controls/Button';
import { Paragraph } from '../controls/Paragraph';
import { BottomSheet } from './BottomSheet';

interface ConfirmSheetProps {
  title: string;
  hint: string;
  confirmTitle: string;
  cancelTitle?: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before an action that loses something. */
export function ConfirmSheet({
  title,
  hint,
  confirmTitle,
  cancelTitle = strings.common.cancel,
  onConfirm,
  onCancel,
}: ConfirmSheetProps) {
  return (
    <BottomSheet title={title} onClose={onCancel}>
      <Paragraph variant="body">{hint}</Paragraph>
      <Button variant="destructive" title={confirmTitle} onPress={onConfirm} />
      <Button variant="neutral" title={cancelTitle} onPress={onCancel} />
    </BottomSheet>
  );
}
