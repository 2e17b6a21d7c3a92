import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { ScanArea } from '@/components/scanner/ScanArea';
import {
  ButtonRow,
  IconButton,
  Screen,
  SearchField,
  Section,
  type SheetControlProps,
} from '@/components/ui';
import { LAYOUT } from '@/constants/theme';
import { useCart } from '@/hooks/useCart';

import { CartActions } from './CartActions';
import { CartList } from './CartList';
import { CheckoutHeader } from './CheckoutHeader';
import { ClearCartSheet } from './ClearCartSheet';
import { CustomLineSheet } from './CustomLineSheet';
import { DiscountSheet } from './DiscountSheet';
import { HeldCartsSheet } from './HeldCartsSheet';
import { HoldCartSheet } from './HoldCartSheet';
import { RefusalNotice } from './RefusalNotice';
import { SearchResults } from './SearchResults';
import { useCartEntry } from './useCartEntry';

/** Below this window height the camera shrinks, to leave room for the cart. */
const TALL_WINDOW_HEIGHT = 740;

type SheetName = 'discount' | 'customLine' | 'clear' | 'hold' | 'heldCarts';

/** Scanner, search and cart: stacked on a phone, side by side on a tablet. */
export function CheckoutView(): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const cart = useCart().data;
  const entry = useCartEntry();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const [discountLineId, setDiscountLineId] = useState<string | null>(null);
  const isWide = width >= LAYOUT.wideBreakpoint;
  const isSearching = entry.searchText.trim() !== '';

  const showSheet = (name: SheetName): void => {
    entry.clearRefusal();
    setOpenSheet(name);
  };
  const getSheetProps = (name: SheetName): SheetControlProps => ({
    isOpen: openSheet === name,
    onClose: () => setOpenSheet(null),
  });

  const results = <SearchResults entry={entry} onAddCustomLine={() => showSheet('customLine')} />;
  const cartActions = <CartActions onHold={() => showSheet('hold')} />;
  const cartList = (
    <CartList
      onEditDiscount={(lineId) => {
        setDiscountLineId(lineId);
        showSheet('discount');
      }}
      onTakeOver={(itemId) => void entry.addItem({ itemId, isTakeOver: true })}
      onClear={() => showSheet('clear')}
    />
  );
  const cameraHeightClass = height >= TALL_WINDOW_HEIGHT ? 'h-48' : 'h-28';

  return (
    <Screen
      layout="fixed"
      isFullWidth={isWide}
      header={<CheckoutHeader onOpenHeldCarts={() => showSheet('heldCarts')} />}
      actions={isWide ? undefined : cartActions}
      areActionsAboveKeyboard={false}
    >
      <View className="flex-1 flex-row">
        <View className="flex-1">
          {/* Collapsed and not unmounted, so that the camera need not restart after a search. */}
          <ScanArea
            className={isSearching && !isWide ? 'hidden' : cameraHeightClass}
            isPaused={openSheet !== null || isSearching}
            onScan={entry.addScannedCode}
          />
          <Section className="pt-3">
            <View className="flex-row items-center gap-2">
              <View className="flex-1">
                <SearchField
                  label={t('checkout.search.placeholder')}
                  placeholder={t('checkout.search.placeholder')}
                  value={entry.searchText}
                  onChangeText={entry.setSearchText}
                  onSubmitEditing={entry.submitSearchText}
                />
              </View>
              <IconButton
                icon="plus"
                label={t('checkout.customLine.title')}
                onPress={() => showSheet('customLine')}
              />
            </View>
            {entry.refusal && !isSearching ? (
              <RefusalNotice refusal={entry.refusal} entry={entry} />
            ) : null}
          </Section>
          {isWide || isSearching ? results : cartList}
        </View>
        {isWide ? (
          <View className="flex-1 border-l border-t border-border">
            {cartList}
            <View className="border-t border-border px-gutter py-3">
              <ButtonRow>{cartActions}</ButtonRow>
            </View>
          </View>
        ) : null}
      </View>
      {cart ? (
        <DiscountSheet {...getSheetProps('discount')} cart={cart} lineId={discountLineId} />
      ) : null}
      <CustomLineSheet
        isOpen={openSheet === 'customLine'}
        onClose={() => {
          entry.setSearchText('');
          setOpenSheet(null);
        }}
      />
      <ClearCartSheet {...getSheetProps('clear')} />
      <HoldCartSheet {...getSheetProps('hold')} />
      <HeldCartsSheet {...getSheetProps('heldCarts')} />
    </Screen>
  );
}
