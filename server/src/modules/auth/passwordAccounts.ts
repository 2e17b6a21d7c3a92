import { createHmac, randomInt } from 'node:crypto';
import { and, eq, gt, lt, ne, sql } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import { passwordResetCodes, sessions, users } from '../../db/schema/index.js';
import { ApiError } from '../../errors.js';
import type { Language } from '../../mail/languages.js';
import { MAIL_MESSAGES } from '../../mail/messages.js';
import type { UserCaller } from '../../middleware/authenticate.js';
import { addMilliseconds, MINUTE_MS } from '../../time.js';
import { hashPassword, verifyPassword } from './passwords.js';
import type { AuthSession } from './schemas.js';
import { revokeSessions, startSession } from './sessions.js';
import { findUser } from './userQueries.js';

export const RESET_CODE_LENGTH = 8;
const RESET_CODE_TTL_MINUTES = 15;
const MAX_RESET_ATTEMPT_COUNT = 5;

export async function signUp(
  context: AppContext,
  { email, password, displayName }: { email: string; password: string; displayName: string },
  language: Language,
): Promise<AuthSession> {
  const passwordHash = await hashPassword(password);
  const [user] = await context.db
    .insert(users)
    .values({ email, passwordHash, displayName, language, createdAt: context.clock.now() })
    .onConflictDoNothing({ target: users.email })
    .returning();
  if (!user) throw new ApiError('email_taken', 'An account with this email exists');
  return startSession(context, user.id, language);
}

export async function logIn(
  context: AppContext,
  { email, password }: { email: string; password: string },
  language: Language,
): Promise<AuthSession> {
  const user = await findUser(context.db, eq(users.email, email));
  if (!user || !(await verifyPassword(user.passwordHash, password))) {
    throw new ApiError('invalid_credentials', 'email and password do not match an account');
  }
  return startSession(context, user.id, language);
}

export async function changePassword(
  context: AppContext,
  { userId, sessionId }: UserCaller,
  { currentPassword, newPassword }: { currentPassword: string; newPassword: string },
): Promise<void> {
  const { db } = context;
  const user = await findUser(db, eq(users.id, userId));
  if (!user || !(await verifyPassword(user.passwordHash, currentPassword))) {
    throw new ApiError('incorrect_password', 'currentPassword is incorrect');
  }
  const passwordHash = await hashPassword(newPassword);
  await db.update(users).set({ passwordHash }).where(eq(users.id, userId));
  await revokeSessions(context, eq(sessions.userId, userId), ne(sessions.id, sessionId));
}

function hashResetCode({ tokenSecret }: AppContext, code: string): string {
  return createHmac('sha256', tokenSecret).update(`reset-code:${code}`).digest('base64url');
}

export async function sendResetCode(
  context: AppContext,
  email: string,
  language: Language,
): Promise<void> {
  const { db, clock, mailer, logger } = context;
  const user = await findUser(db, eq(users.email, email));
  if (!user) return;

  const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
  const resetCode = {
    codeHash: hashResetCode(context, code),
    attemptCount: 0,
    expiresAt: addMilliseconds(clock.now(), RESET_CODE_TTL_MINUTES * MINUTE_MS),
  };
  await db
    .insert(passwordResetCodes)
    .values({ userId: user.id, ...resetCode })
    .onConflictDoUpdate({ target: passwordResetCodes.userId, set: resetCode });

  const message = MAIL_MESSAGES[language].resetCode({ code, ttlMinutes: RESET_CODE_TTL_MINUTES });
  await mailer.sendMail({ to: email, ...message }).catch((error: unknown) => {
    logger.error({ err: error }, 'Sending a reset code failed');
    throw new ApiError('service_unavailable', 'The mail server did not accept the message');
  });
}

/** Counts the attempt before comparing, so that concurrent guesses cannot exceed the limit. */
async function consumeResetCode(
  context: AppContext,
  userId: string,
  code: string,
): Promise<boolean> {
  const { db, clock } = context;
  const belongsToUser = eq(passwordResetCodes.userId, userId);
  const attempt = await db
    .update(passwordResetCodes)
    .set({ attemptCount: sql`${passwordResetCodes.attemptCount} + 1` })
    .where(
      and(
        belongsToUser,
        lt(passwordResetCodes.attemptCount, MAX_RESET_ATTEMPT_COUNT),
        gt(passwordResetCodes.expiresAt, clock.now()),
      ),
    );
  if (attempt.rowCount === 0) return false;
  const deletion = await db
    .delete(passwordResetCodes)
    .where(and(belongsToUser, eq(passwordResetCodes.codeHash, hashResetCode(context, code))));
  return deletion.rowCount === 1;
}

export async function resetPassword(
  context: AppContext,
  { email, code, password }: { email: string; code: string; password: string },
  language: Language,
): Promise<AuthSession> {
  const user = await findUser(context.db, eq(users.email, email));
  if (!user || !(await consumeResetCode(context, user.id, code))) {
    throw new ApiError('invalid_reset_code', 'code is incorrect, expired or already used');
  }
  await context.db
    .update(users)
    .set({ passwordHash: await hashPassword(password), isEmailVerified: true })
    .where(eq(users.id, user.id));
  await revokeSessions(context, eq(sessions.userId, user.id));
  return startSession(context, user.id, language);
}
