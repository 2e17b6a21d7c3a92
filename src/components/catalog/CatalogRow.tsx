import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow } from '@/components/ui';

type CatalogRowProps = Pick<
  ComponentProps<typeof ListRow>,
  'title' | 'caption' | 'icon' | 'leading' | 'badge' | 'onPress'
> & {
  /** Undefined while it loads. */
  itemCount: number | undefined;
  onOpenMenu: () => void;
};

export function CatalogRow({ itemCount, onOpenMenu, ...rowProps }: CatalogRowProps): ReactElement {
  const { t } = useTranslation();
  const describeCount = (count: number): string =>
    count === 0 ? t('catalog.empty') : t('catalog.itemCount', { count });
  return (
    <ListRow
      {...rowProps}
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
