import { clsx } from 'clsx';
import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { usePlatform } from '@/components/providers/PlatformProvider';
import { Button, Icon, IconButton, Text, ThemeScope, useToast } from '@/components/ui';
import { createScanFilter } from '@/domain/scanFilter';
import type { HapticFeedback } from '@/platform/haptics';
import type { ScannedCode } from '@/platform/scanner';

import { useCameraPermission } from './useCameraPermission';

const CORNER_CLASSES = [
  'left-0 top-0 border-l-[3px] border-t-[3px]',
  'right-0 top-0 border-r-[3px] border-t-[3px]',
  'bottom-0 left-0 border-b-[3px] border-l-[3px]',
  'bottom-0 right-0 border-b-[3px] border-r-[3px]',
];

interface ScanAreaProps {
  /** Called once each time a code comes into view. Returns the haptic feedback for the outcome. */
  onScan: (code: string) => HapticFeedback | Promise<HapticFeedback>;
  /** Keeps the image but ignores codes, for example while a sheet is open. */
  isPaused?: boolean;
  /** Shown below the frame. */
  hint?: string;
  /** Sets the height, such as `h-48` or `flex-1`. */
  className: string;
}

function Camera({ onScan, isPaused, hint }: Omit<ScanAreaProps, 'className'>): ReactElement {
  const { t } = useTranslation();
  const { scanner, haptics, clock } = usePlatform();
  const showToast = useToast();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [filterScan] = useState(createScanFilter);

  async function handleScan({ data }: ScannedCode): Promise<void> {
    const code = filterScan(data, clock.now().getTime());
    if (code === null || isPaused) return;
    try {
      haptics.playFeedback(await onScan(code));
    } catch {
      haptics.playFeedback('error');
      showToast(t('scanner.lookUpFailed'), { isError: true });
    }
  }

  return (
    <>
      <scanner.View isTorchOn={isTorchOn} onScan={(code) => void handleScan(code)} />
      <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
        <View className="h-3/5 max-h-60 w-3/5 max-w-72">
          {CORNER_CLASSES.map((cornerClass) => (
            <View
              key={cornerClass}
              className={clsx('absolute h-6 w-6 border-primary', cornerClass)}
            />
          ))}
        </View>
        {hint ? (
          <Text className="mx-gutter mt-6 max-w-72 bg-surface px-3 py-2 text-center">{hint}</Text>
        ) : null}
      </View>
      <View className="absolute right-3 top-3">
        <IconButton
          icon="zap"
          variant={isTorchOn ? 'primary' : 'surface'}
          label={t(isTorchOn ? 'scanner.torchOff' : 'scanner.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </>
  );
}

function CameraDenied(): ReactElement {
  const { t } = useTranslation();
  const { links } = usePlatform();
  return (
    <ScrollView contentContainerClassName="grow items-center justify-center gap-3 px-gutter py-3">
      <View className="flex-row items-center gap-2">
        <Icon name="camera-off" />
        <Text role="heading" variant="strong" className="shrink">
          {t('scanner.denied.title')}
        </Text>
      </View>
      <Text variant="caption" className="max-w-80 text-center">
        {t('scanner.denied.message')}
      </Text>
      <Button
        isCompact
        label={t('scanner.denied.action')}
        onPress={() => void links.openSettings()}
      />
    </ScrollView>
  );
}

/** The camera with its torch and permission states. It runs only while its screen has the focus. */
export function ScanArea({ className, ...cameraProps }: ScanAreaProps): ReactElement {
  const permission = useCameraPermission();
  const isFocused = useIsFocused();
  return (
    <ThemeScope
      colorScheme="dark"
      className={clsx(className, permission === 'denied' && 'min-h-48')}
    >
      <View className="flex-1 overflow-hidden bg-surface">
        {permission === 'granted' && isFocused ? <Camera {...cameraProps} /> : null}
        {permission === 'denied' ? <CameraDenied /> : null}
      </View>
    </ThemeScope>
  );
}
