import { useRouter } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Icon, Text, type IconName } from '@/components/ui';

const NARROW_SCREEN_WIDTH = 360;
const NARROW_LABEL_STYLE = { fontSize: 11 };

interface TabItemProps {
  label: string;
  icon: IconName;
  isSelected?: boolean;
  isRaised?: boolean;
  onPress: () => void;
}

function TabItem({
  label,
  icon,
  isSelected = false,
  isRaised,
  onPress,
}: TabItemProps): ReactElement {
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  const tone = isSelected ? 'foreground' : 'muted';
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      className="flex-1 items-center justify-end gap-1 pb-1.5 active:opacity-70"
    >
      {isRaised ? (
        <View
          className="-mb-0.5 -mt-6 h-14 w-14 items-center justify-center rounded-full bg-primary"
          style={{ boxShadow: '0 4px 12px rgba(0, 0, 0, 0.2)' }}
        >
          <Icon name={icon} size={24} tone="primary-foreground" />
        </View>
      ) : (
        <Icon name={icon} size={22} tone={tone} />
      )}
      <Text
        variant="small"
        tone={tone}
        numberOfLines={1}
        allowFontScaling={false}
        className="tracking-[-0.3px]"
        style={isNarrow && NARROW_LABEL_STYLE}
      >
        {label}
      </Text>
    </Pressable>
  );
}

/** Four tabs around the checkout button, which opens a screen that covers them. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();

  const getRouteProps = (routeName: string): Pick<TabItemProps, 'isSelected' | 'onPress'> => ({
    isSelected: state.routes[state.index]?.name === routeName,
    onPress: () => {
      const target = state.routes.find((route) => route.name === routeName)?.key;
      navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
      navigation.navigate(routeName);
    },
  });

  return (
    <View className="border-t border-border bg-background" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="h-14 w-full max-w-readable flex-row self-center px-1.5">
        <TabItem label={t('common.tabs.dashboard')} icon="home" {...getRouteProps('index')} />
        <TabItem label={t('common.tabs.inventory')} icon="box" {...getRouteProps('inventory')} />
        <TabItem
          isRaised
          label={t('common.tabs.checkout')}
          icon="shopping-bag"
          onPress={() => router.navigate('/checkout')}
        />
        <TabItem label={t('common.tabs.sales')} icon="file-text" {...getRouteProps('sales')} />
        <TabItem label={t('common.tabs.more')} icon="menu" {...getRouteProps('more')} />
      </View>
    </View>
  );
}
