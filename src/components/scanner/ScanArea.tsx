import { clsx } from 'clsx';
import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePlatform } from '@/components/providers/PlatformProvider';
import { IconButton, Text, ThemeScope, useToast } from '@/components/ui';
import { createScanFilter } from '@/domain/scanFilter';
import type { HapticFeedback } from '@/platform/haptics';
import type { ScannedCode } from '@/platform/scanner';

import { CameraDenied } from './CameraDenied';
import { useCameraPermission } from './useCameraPermission';

const CORNER_CLASSES = [
  'left-0 top-0 border-l-[3px] border-t-[3px]',
  'right-0 top-0 border-r-[3px] border-t-[3px]',
  'bottom-0 left-0 border-b-[3px] border-l-[3px]',
  'bottom-0 right-0 border-b-[3px] border-r-[3px]',
];

interface CameraProps {
  /** Called once each time a code comes into view. Returns the haptic feedback for the outcome. */
  onScan: (code: string) => HapticFeedback | Promise<HapticFeedback>;
  /** Keeps the image but ignores codes, for example while a sheet is open. */
  isPaused?: boolean;
  /** Shown at the bottom of the image. */
  hint?: string;
}

interface ScanAreaProps extends CameraProps {
  /** Sets the height, such as `h-48`. Without it, the camera fills the screen. */
  className?: string;
  /** Collapses the camera without unmounting it, so that it need not restart. */
  isHidden?: boolean;
}

function Camera({ onScan, isPaused, hint }: CameraProps): ReactElement {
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
        <View className={clsx('max-h-60 w-3/5 max-w-72', hint ? 'h-2/5' : 'h-3/5')}>
          {CORNER_CLASSES.map((cornerClass) => (
            <View
              key={cornerClass}
              className={clsx('absolute h-6 w-6 border-primary', cornerClass)}
            />
          ))}
        </View>
        {hint ? (
          <Text className="absolute bottom-4 max-w-72 bg-surface px-3 py-2 text-center">
            {hint}
          </Text>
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

/** The camera with its torch and permission states. It runs only while its screen has the focus. */
export function ScanArea({
  className,
  isHidden,
  ...cameraProps
}: ScanAreaProps): ReactElement | null {
  const permission = useCameraPermission();
  const isFocused = useIsFocused();
  if (permission === 'denied') {
    return isHidden ? null : <CameraDenied isFullScreen={className === undefined} />;
  }
  return (
    <ThemeScope colorScheme="dark" className={isHidden ? 'hidden' : (className ?? 'flex-1')}>
      <View className="flex-1 overflow-hidden bg-surface">
        {permission === 'granted' && isFocused ? <Camera {...cameraProps} /> : null}
      </View>
    </ThemeScope>
  );
}
