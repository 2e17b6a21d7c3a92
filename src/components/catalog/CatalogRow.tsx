import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow, useIsNarrowWindow } from '@/components/ui';

type CatalogRowProps = Pick<
  ComponentProps<typeof ListRow>,
  'title' | 'caption' | 'icon' | 'leading' | 'badge' | 'onPress'
> & {
  /** Undefined while it loads. */
  itemCount: number | undefined;
  onOpenMenu: () => void;
};

export function CatalogRow({
  icon,
  itemCount,
  onOpenMenu,
  ...rowProps
}: CatalogRowProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  const describeCount = (count: number): string =>
    count === 0 ? t('catalog.empty') : t('catalog.itemCount', { count });
  return (
    <ListRow
      {...rowProps}
      icon={isNarrow ? undefined : icon}
      detail={itemCount === undefined ? undefined : describeCount(itemCount)}
      trailing={
        <IconButton
          variant="plain"
          icon="more-horizontal"
          label={t('catalog.actionsFor', { name: rowProps.title })}
          onPress={onOpenMenu}
        />
      }
    />
  );
}
