import { useRouter } from 'expo-router';
import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, Text, useDisclosure } from '@/components/ui';
import { useMember } from '@/hooks/useShop';

import { getDenialText, type Denial } from './denial';

const ShowDenialContext = createContext<((denial: Denial) => void) | null>(null);

export function useShowDenial(): (denial: Denial) => void {
  const showDenial = useContext(ShowDenialContext);
  if (!showDenial) throw new Error('useShowDenial requires an UpgradePromptProvider');
  return showDenial;
}

/** Holds the one sheet that explains a denied action. Screens open it with `useUpgradePrompt`. */
export function UpgradePromptProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const member = useMember();
  const sheet = useDisclosure();
  const [denial, setDenial] = useState<Denial | null>(null);
  const text = denial && getDenialText(denial, member);

  const showDenial = (nextDenial: Denial): void => {
    setDenial(nextDenial);
    sheet.open();
  };
  const openPlans = (): void => {
    sheet.close();
    router.push('/plan');
  };
  const actions =
    member.role === 'owner' ? (
      <>
        <Button variant="secondary" label={t('plan.notNow')} onPress={sheet.close} />
        <Button label={t('plan.seePlans')} onPress={openPlans} />
      </>
    ) : (
      <Button label={t('plan.acknowledge')} onPress={sheet.close} />
    );

  return (
    <ShowDenialContext value={showDenial}>
      {children}
      <Sheet {...sheet.sheetProps} title={text?.title ?? ''} actions={actions}>
        <Text tone="muted">{text?.message}</Text>
      </Sheet>
    </ShowDenialContext>
  );
}
