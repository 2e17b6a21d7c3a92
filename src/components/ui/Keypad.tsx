import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { usePlatform } from '@/components/providers/PlatformProvider';

import { Icon } from './Icon';
import { applyKeypadKey, BACKSPACE_KEY } from './keypadInput';
import { Text } from './Text';

interface KeypadProps {
  /** The amount as typed, with the phone's decimal separator. */
  value: string;
  onChange: (value: string) => void;
  fractionDigits: number;
}

/** Grows into the height that its parent leaves. */
export function Keypad({ value, onChange, fractionDigits }: KeypadProps): ReactElement {
  const { t } = useTranslation();
  const { device, haptics } = usePlatform();
  const { decimalSeparator } = device;
  const rows = [
    ['1', '2', '3'],
    ['4', '5', '6'],
    ['7', '8', '9'],
    [fractionDigits > 0 ? decimalSeparator : null, '0', BACKSPACE_KEY],
  ];
  const keyLabels: Record<string, string> = {
    [decimalSeparator]: t('common.keypad.decimalSeparator'),
    [BACKSPACE_KEY]: t('common.keypad.backspace'),
  };
  const pressKey = (key: string): void => {
    haptics.playFeedback('selection');
    onChange(applyKeypadKey(value, key, { decimalSeparator, fractionDigits }));
  };

  return (
    <View className="grow">
      {rows.map((keys, rowIndex) => (
        <View
          key={rowIndex}
          className={clsx('min-h-11 grow flex-row border-border', rowIndex > 0 && 'border-t')}
        >
          {keys.map((key, columnIndex) => (
            <View
              key={columnIndex}
              className={clsx('flex-1 border-border', columnIndex > 0 && 'border-l')}
            >
              {key === null ? null : (
                <Pressable
                  role="button"
                  aria-label={keyLabels[key] ?? key}
                  onPress={() => pressKey(key)}
                  onLongPress={key === BACKSPACE_KEY ? () => onChange('') : undefined}
                  className="grow items-center justify-center active:bg-surface"
                >
                  {key === BACKSPACE_KEY ? (
                    <Icon name="delete" size={24} />
                  ) : (
                    <Text variant="heading">{key}</Text>
                  )}
                </Pressable>
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
