import { createHash } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { users } from '../../db/schema/index.js';
import { ApiError } from '../../errors.js';
import type { Language } from '../../mail/languages.js';
import { MAIL_MESSAGES } from '../../mail/messages.js';
import { emailSchema, type AuthSession } from './schemas.js';
import { startSession } from './sessions.js';
import { findUser } from './userQueries.js';

const APPLE_ISSUER = 'https://appleid.apple.com';

interface AppleCredential {
  identityToken: string;
  nonce: string;
  displayName?: string | null;
}

interface AppleIdentity {
  subject: string;
  verifiedEmail: string | null;
}

const identityClaimsSchema = z.object({
  sub: z.string().min(1),
  nonce: z.string(),
  email: emailSchema.optional().catch(undefined),
  // Apple sends this claim as a boolean or as a string.
  email_verified: z.union([z.boolean(), z.stringbool()]).optional(),
});

export function createAppleKeySet(): JWTVerifyGetKey {
  return createRemoteJWKSet(new URL('/auth/keys', APPLE_ISSUER));
}

/** jose reports a failed key download as a timeout, a generic error or the error of `fetch`. */
function isKeyDownloadError(error: unknown): boolean {
  return (
    !(error instanceof errors.JOSEError) ||
    error instanceof errors.JWKSTimeout ||
    error.code === errors.JOSEError.code
  );
}

async function verifyIdentityToken(
  { appleKeySet, appleClientId, clock, logger }: AppContext,
  { identityToken, nonce }: AppleCredential,
): Promise<AppleIdentity> {
  const { payload } = await jwtVerify(identityToken, appleKeySet, {
    algorithms: ['RS256'],
    issuer: APPLE_ISSUER,
    audience: appleClientId,
    requiredClaims: ['exp'],
    currentDate: clock.now(),
  }).catch((error: unknown) => {
    if (!isKeyDownloadError(error)) {
      throw new ApiError('invalid_identity_token', 'identityToken failed verification');
    }
    logger.error({ err: error }, "Downloading Apple's public keys failed");
    throw new ApiError('service_unavailable', "Apple's public keys are unavailable");
  });

  const { data: claims } = identityClaimsSchema.safeParse(payload);
  if (claims?.nonce !== createHash('sha256').update(nonce).digest('hex')) {
    throw new ApiError('invalid_identity_token', 'identityToken was not issued for this nonce');
  }
  return { subject: claims.sub, verifiedEmail: (claims.email_verified && claims.email) || null };
}

async function findOrCreateUserId(
  { db, clock }: AppContext,
  { subject, verifiedEmail }: AppleIdentity,
  profile: { displayName: string; language: Language },
): Promise<string> {
  await db
    .insert(users)
    .values({
      ...profile,
      appleSubject: subject,
      email: verifiedEmail,
      isEmailVerified: verifiedEmail !== null,
      createdAt: clock.now(),
    })
    .onConflictDoNothing();
  const appleUser = await findUser(db, eq(users.appleSubject, subject));
  if (appleUser) return appleUser.id;

  // The insert conflicted on the email. Anyone can sign up with another person's address, so an
  // unverified account may be a stranger's, who would keep access through its password.
  const emailUser = verifiedEmail && (await findUser(db, eq(users.email, verifiedEmail)));
  if (!emailUser || !emailUser.isEmailVerified) {
    throw new ApiError('email_unverified', 'An unverified password account has this email');
  }
  if (emailUser.appleSubject) throw new ApiError('email_taken', 'Another Apple ID has this email');
  await db.update(users).set({ appleSubject: subject }).where(eq(users.id, emailUser.id));
  return emailUser.id;
}

export async function signInWithApple(
  context: AppContext,
  credential: AppleCredential,
  language: Language,
): Promise<AuthSession> {
  const identity = await verifyIdentityToken(context, credential);
  const displayName = credential.displayName || MAIL_MESSAGES[language].defaultDisplayName;
  const userId = await findOrCreateUserId(context, identity, { displayName, language });
  return startSession(context, userId, language);
}
