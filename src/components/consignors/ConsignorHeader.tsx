import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePreviousScreenName } from '@/components/navigation/usePreviousScreenName';
import { usePlatform } from '@/components/providers/PlatformProvider';
import { IconButton, StackHeader, useIsNarrowWindow, useToast } from '@/components/ui';
import type { Consignor } from '@/db/schema';
import { buildEmailUrl, buildPhoneUrl } from '@/domain/contactLinks';

export function ConsignorHeader({ consignor }: { consignor: Consignor }): ReactElement {
  const { t } = useTranslation();
  const previousScreenName = usePreviousScreenName();
  const isNarrowWindow = useIsNarrowWindow();
  const router = useRouter();
  const showToast = useToast();
  const { links } = usePlatform();
  const { id, name, phone, email, deletedAt } = consignor;

  const openContact = (contact: string, buildUrl: (contact: string) => string): void => {
    links
      .openUrl(buildUrl(contact))
      .catch(() => showToast(t('consignors.detail.linkFailed', { contact }), { isError: true }));
  };

  return (
    <StackHeader
      // Three icon buttons leave no room for a screen's name in a narrow window.
      backLabel={isNarrowWindow ? undefined : previousScreenName}
      title={name}
      actions={
        <>
          {phone ? (
            <IconButton
              icon="phone"
              label={t('consignors.detail.call', { name })}
              onPress={() => openContact(phone, buildPhoneUrl)}
            />
          ) : null}
          {email ? (
            <IconButton
              icon="mail"
              label={t('consignors.detail.write', { name })}
              onPress={() => openContact(email, buildEmailUrl)}
            />
          ) : null}
          {deletedAt ? null : (
            <IconButton
              icon="edit-2"
              label={t('consignors.edit')}
              onPress={() => router.push(`/consignors/${id}/edit`)}
            />
          )}
        </>
      }
    />
  );
}
