import { useRouter } from 'expo-router';
import { useCallback, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getCodeHref } from '@/components/scanner/getCodeHref';
import { TextLink } from '@/components/ui';
import type { Item } from '@/db/schema';
import { isActiveStatus } from '@/domain/itemStatus';
import { useFindItemIds, useLookUpCode } from '@/hooks/useItemSearch';

import { ItemBrowser } from './ItemBrowser';
import { ItemRow } from './ItemRow';
import { useCriteriaParams } from './useCriteriaParams';

const RETAIL_BARCODE_PATTERN = /^(\d{8}|\d{12,14})$/;

export function InventoryList(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const lookUpCode = useLookUpCode();
  const findItemIds = useFindItemIds();
  const [params] = useCriteriaParams();
  const [text, setText] = useState('');

  // Read through a ref, so that the rows' callbacks stay the same while text is typed.
  const criteriaRef = useRef({ ...params, text });
  useLayoutEffect(() => {
    criteriaRef.current = { ...params, text };
  });

  const openItem = useCallback((item: Item) => router.push(`/items/${item.id}`), [router]);
  const startSelection = useCallback(
    (item?: Item) => {
      const { status, ...criteria } = criteriaRef.current;
      router.push({
        pathname: '/items/select',
        params: {
          ...criteria,
          status: status && isActiveStatus(status) ? status : undefined,
          itemId: item?.id,
        },
      });
    },
    [router],
  );

  /** Unknown text stays a search, unless it is a retail barcode that is not part of any item. */
  async function openCode(code: string): Promise<boolean> {
    const match = await lookUpCode(code);
    const isCode =
      match.kind !== 'unknown' ||
      (RETAIL_BARCODE_PATTERN.test(code) && (await findItemIds({ text: code }, 1)).length === 0);
    if (isCode) router.push(getCodeHref(match));
    return isCode;
  }

  return (
    <ItemBrowser
      text={text}
      onChangeText={setText}
      onSubmitCode={openCode}
      toolbarAction={
        <TextLink
          icon="check-square"
          label={t('inventory.selection.start')}
          onPress={startSelection}
        />
      }
      renderRow={(item) => (
        <ItemRow
          item={item}
          onPress={openItem}
          onLongPress={isActiveStatus(item.status) ? startSelection : undefined}
        />
      )}
    />
  );
}
