/** Drops separators, and the trunk prefix that `+49 (0)40 …` writes after the country code. */
export function buildPhoneUrl(phone: string): string {
  return `tel:${phone.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '')}`;
}

export function buildEmailUrl(email: string): string {
  return `mailto:${encodeURIComponent(email).replace('%40', '@')}`;
}

/** A `mailto:` URL (RFC 6068) that also fills in the subject and the body. */
export function buildEmailDraftUrl({
  to,
  subject,
  body,
}: Record<'to' | 'subject' | 'body', string>): string {
  const encodedBody = encodeURIComponent(body.replace(/\r?\n/g, '\r\n'));
  return `${buildEmailUrl(to)}?subject=${encodeURIComponent(subject)}&body=${encodedBody}`;
}
