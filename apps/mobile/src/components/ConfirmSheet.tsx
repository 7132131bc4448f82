import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from './AppButton';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Called once the sheet has left the screen, so that a system prompt can follow it. */
  onAnswer: (isConfirmed: boolean) => void;
  children: ReactNode;
}

/** Asks before a destructive action. It opens when mounted; unmount it in `onAnswer`. */
export function ConfirmSheet({
  title,
  confirmLabel,
  cancelLabel,
  onAnswer,
  children,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirmed, setIsConfirmed] = useState<boolean | null>(null);
  // The first answer stands, whatever is tapped while the sheet slides away.
  const recordAnswer = (answer: boolean): void => setIsConfirmed((current) => current ?? answer);
  return (
    <Sheet
      title={title}
      isVisible={isConfirmed === null}
      onClose={() => recordAnswer(false)}
      onHidden={() => onAnswer(isConfirmed === true)}
      footer={
        <>
          <AppButton
            variant="secondary"
            label={cancelLabel ?? t('actions.cancel')}
            onPress={() => recordAnswer(false)}
          />
          <AppButton variant="danger" label={confirmLabel} onPress={() => recordAnswer(true)} />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
