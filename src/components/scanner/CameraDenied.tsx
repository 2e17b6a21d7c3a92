import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { usePlatform } from '@/components/providers/PlatformProvider';
import { Button, EmptyState, Notice, Section } from '@/components/ui';

/** Replaces the camera, as a full-screen state or as a notice above a list. */
export function CameraDenied({ isFullScreen }: { isFullScreen: boolean }): ReactElement {
  const { t } = useTranslation();
  const { links } = usePlatform();
  const content = {
    icon: 'camera-off',
    tone: 'warning',
    title: t('scanner.denied.title'),
    message: t('scanner.denied.message'),
  } as const;
  const action = { label: t('scanner.denied.action'), onPress: () => void links.openSettings() };

  if (isFullScreen) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
        <EmptyState {...content} actions={<Button {...action} />} />
      </ScrollView>
    );
  }
  return (
    <Section className="pt-2">
      <Notice {...content} action={action} />
    </Section>
  );
}
