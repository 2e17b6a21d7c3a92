import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import type { Item } from '@/db/schema';
import { isActiveStatus } from '@/domain/itemStatus';
import { useAddToCart } from '@/hooks/useAddToCart';

import { useIsInCart } from './useIsInCart';

function MainAction({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const addToCart = useAddToCart();
  const isInCart = useIsInCart(item.id);
  if (item.status === 'in_stock' && isInCart) {
    return <Button label={t('common.tabs.checkout')} onPress={() => router.push('/checkout')} />;
  }
  if (item.status === 'in_stock') {
    return <Button label={t('inventory.detail.addToCart')} onPress={() => addToCart(item.id)} />;
  }
  if (item.status === 'draft') {
    return (
      <Button
        label={t('inventory.detail.finishDraft')}
        onPress={() => router.push(`/items/${item.id}/edit`)}
      />
    );
  }
  return (
    <Button
      label={t('inventory.detail.addCopy')}
      onPress={() => router.push({ pathname: '/items/new', params: { copyOf: item.id } })}
    />
  );
}

export function ItemActions({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <>
      {isActiveStatus(item.status) ? (
        <Button
          variant="secondary"
          collapsedIcon="printer"
          label={t('inventory.detail.printLabel')}
          onPress={() => router.push(`/items/${item.id}/label`)}
        />
      ) : null}
      <MainAction item={item} />
    </>
  );
}
