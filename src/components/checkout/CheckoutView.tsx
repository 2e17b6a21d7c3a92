import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useTargetSheet } from '@/components/catalog/useTargetSheet';
import { ScanArea } from '@/components/scanner/ScanArea';
import {
  ButtonRow,
  IconButton,
  Screen,
  SearchField,
  Section,
  useDisclosure,
  useIsShortWindow,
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

/** Scanner, search and cart: stacked on a phone, side by side on a tablet. */
export function CheckoutView(): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const cameraHeightClass = useIsShortWindow() ? 'h-36' : 'h-48';
  const { data: cart, isLoadingError } = useCart();
  const entry = useCartEntry();
  const discountSheet = useTargetSheet<string | null>();
  const customLineSheet = useTargetSheet<void>();
  const holdSheet = useTargetSheet<void>();
  const heldCartsSheet = useDisclosure();
  const clearSheet = useDisclosure();
  const isSheetOpen = [discountSheet, customLineSheet, holdSheet, heldCartsSheet, clearSheet].some(
    ({ sheetProps }) => sheetProps.isOpen,
  );
  const isWide = width >= LAYOUT.wideBreakpoint;
  const isSearching = entry.searchText.trim() !== '';

  const results = <SearchResults entry={entry} onAddCustomLine={customLineSheet.open} />;
  const cartActions = <CartActions onHold={holdSheet.open} />;
  const cartList = (
    <CartList
      hasEmptyHint={isWide || !entry.refusal}
      onEditDiscount={discountSheet.open}
      onTakeOver={(itemId) => void entry.addItem({ itemId, isTakeOver: true })}
      onClear={clearSheet.open}
    />
  );

  return (
    <Screen
      layout="fixed"
      isFullWidth={isWide}
      header={<CheckoutHeader onOpenHeldCarts={heldCartsSheet.open} />}
      actions={isWide ? undefined : cartActions}
      areActionsAboveKeyboard={false}
    >
      <View className="flex-1 flex-row">
        <View className="flex-1">
          <ScanArea
            className={cameraHeightClass}
            isHidden={(isSearching || isLoadingError) && !isWide}
            isPaused={isSheetOpen || isSearching}
            onScan={entry.addScannedCode}
          />
          <Section className="pb-1 pt-3">
            <View className="flex-row gap-2">
              <View className="flex-1">
                <SearchField
                  label={t('checkout.search.placeholder')}
                  placeholder={t('checkout.search.placeholder')}
                  value={entry.searchText}
                  onChangeText={entry.setSearchText}
                  onSubmitEditing={entry.submitSearchText}
                />
              </View>
              <View className="w-12 items-center justify-center rounded-control bg-surface">
                <IconButton
                  variant="plain"
                  icon="plus"
                  label={t('checkout.customLine.title')}
                  onPress={customLineSheet.open}
                />
              </View>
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
      {cart && discountSheet.target !== undefined ? (
        <DiscountSheet
          key={`discount-${discountSheet.key}`}
          {...discountSheet.sheetProps}
          cart={cart}
          lineId={discountSheet.target}
        />
      ) : null}
      <CustomLineSheet
        key={`customLine-${customLineSheet.key}`}
        {...customLineSheet.sheetProps}
        onAdded={entry.reset}
      />
      <HoldCartSheet key={`hold-${holdSheet.key}`} {...holdSheet.sheetProps} onHeld={entry.reset} />
      <HeldCartsSheet {...heldCartsSheet.sheetProps} />
      <ClearCartSheet {...clearSheet.sheetProps} />
    </Screen>
  );
}
