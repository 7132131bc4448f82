import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from './AppButton';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet, SheetRows } from './Sheet';

interface SheetAction extends ListRowProps {
  id: string;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  actions: readonly SheetAction[];
  onHidden: () => void;
  children?: ReactNode;
}

/** Opens when mounted; unmount it in `onHidden`. The chosen action runs after that. */
export function ActionSheet({
  title,
  actions,
  onHidden,
  children,
}: ActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const [choice, setChoice] = useState<{ action?: SheetAction } | null>(null);
  const closeSheet = (action?: SheetAction): void => setChoice((current) => current ?? { action });

  function handleHidden(): void {
    onHidden();
    choice?.action?.onPress();
  }

  return (
    <Sheet
      title={title}
      isVisible={choice === null}
      onClose={() => closeSheet()}
      onHidden={handleHidden}
      footer={<AppButton variant="secondary" label={t('actions.close')} onPress={closeSheet} />}
    >
      {children}
      <SheetRows>
        {actions.map((action) => (
          <ListRow
            key={action.id}
            {...action}
            trailing={false}
            onPress={() => closeSheet(action)}
          />
        ))}
      </SheetRows>
    </Sheet>
  );
}
