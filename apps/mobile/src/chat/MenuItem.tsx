import { ListRow, Sheet, type IconName } from '@hereabouts/design';
import { createContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProvided } from '../core/services/useProvided';

const CloseMenuContext = createContext<(() => void) | null>(null);

interface MenuSheetProps {
  visible: boolean;
  /** For screen readers. */
  title: string;
  onClose: () => void;
  onClosed?: () => void;
  children: ReactNode;
}

export function MenuSheet({ children, ...sheet }: MenuSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet} hideTitle padded={false} closeLabel={t('close')}>
      <CloseMenuContext value={sheet.onClose}>{children}</CloseMenuContext>
    </Sheet>
  );
}

interface MenuItemProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  destructive?: boolean;
}

/** A row of a `MenuSheet`, which it closes when chosen. */
export function MenuItem({ icon, label, onPress, destructive }: MenuItemProps): ReactElement {
  const closeMenu = useProvided(CloseMenuContext);
  function choose(): void {
    closeMenu();
    onPress();
  }
  return <ListRow icon={icon} title={label} danger={destructive} onPress={choose} />;
}
