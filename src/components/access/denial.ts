import type { Action, DenialReason, MemberAccess } from '@/domain/plan';
import { t } from '@/i18n';

export interface Denial {
  action: Action;
  reason: DenialReason;
}

interface DenialText {
  title: string;
  message: string;
}

type PlanCause = 'expired' | 'memberLimit' | 'locationLimit' | 'readOnly' | 'primaryLocation';

function getPlanCause({ action, reason }: Denial, member: MemberAccess): PlanCause {
  if (reason === 'plan_expired') return 'expired';
  if (action === 'inviteMember') return 'memberLimit';
  if (action === 'addLocation') return 'locationLimit';
  return member.isReadOnly ? 'readOnly' : 'primaryLocation';
}

/** Explains `denial` to `member`. Staff are told to ask the owner, who alone can change the plan. */
export function getDenialText(denial: Denial, member: MemberAccess): DenialText {
  if (denial.reason === 'role_forbidden') {
    return { title: t('common.notAllowed.title'), message: t('common.notAllowed.message') };
  }
  const cause = getPlanCause(denial, member);
  if (cause === 'expired' && member.role === 'staff') {
    return {
      title: t('plan.denied.expired.title'),
      message: t('plan.denied.expired.staffMessage'),
    };
  }
  const explanation = t(`plan.denied.${cause}.message`);
  return {
    title: t(`plan.denied.${cause}.title`),
    message: member.role === 'owner' ? explanation : t('plan.denied.askOwner', { explanation }),
  };
}
