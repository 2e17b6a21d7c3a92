import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import type { Database, Transaction } from '../../db/client.js';
import { members, users } from '../../db/schema/index.js';
import type { Language } from '../../mail/languages.js';
import type { MailContent } from '../../mail/messages.js';

interface Recipient {
  email: string | null;
  language: Language;
}

export function listOwnerRecipients(
  db: Database | Transaction,
  shopId: string,
): Promise<Recipient[]> {
  return db
    .select({ email: users.email, language: users.language })
    .from(members)
    .innerJoin(users, eq(users.id, members.userId))
    .where(and(eq(members.shopId, shopId), eq(members.role, 'owner'), eq(members.active, true)));
}

/** The action has already committed, so a mail failure is logged and not thrown. */
export async function sendConfirmations(
  { mailer, logger }: AppContext,
  recipients: Recipient[],
  composeMail: (language: Language) => MailContent,
): Promise<void> {
  for (const { email, language } of recipients) {
    if (!email) continue;
    await mailer
      .sendMail({ to: email, ...composeMail(language) })
      .catch((error: unknown) => logger.error({ err: error }, 'Sending a confirmation failed'));
  }
}
