import { ListRow, Sheet, Text, type IconName } from '@hereabouts/design';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface SheetRowProps {
  icon: IconName;
  title: string;
  value?: string;
  footnote?: string;
  children: ReactNode;
}

/** A row of Settings that opens a sheet of the same name. */
export function SheetRow({ footnote, children, ...row }: SheetRowProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow {...row} chevron onPress={() => setOpen(true)} />
      <Sheet
        visible={open}
        title={row.title}
        closeLabel={t('close')}
        onClose={() => setOpen(false)}
      >
        {children}
        {footnote !== undefined && (
          <Text variant="meta" tone="muted">
            {footnote}
          </Text>
        )}
      </Sheet>
    </>
  );
}
