interface Mail {
  to: string;
  subject: string;
  body: string;
}

/** Builds a `mailto:` URL (RFC 6068). */
export function buildMailUrl({ to, subject, body }: Mail): string {
  const recipient = to.split('@').map(encodeURIComponent).join('@');
  const encodedBody = encodeURIComponent(body.replace(/\r?\n/g, '\r\n'));
  return `mailto:${recipient}?subject=${encodeURIComponent(subject)}&body=${encodedBody}`;
}
