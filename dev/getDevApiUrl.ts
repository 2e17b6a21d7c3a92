declare global {
  /** Set by the end-to-end tests, which run one exported build against servers on free ports. */
  var relotApiUrl: string | undefined;
}

/** The development API runs on the host that serves the bundle. */
export function getDevApiUrl(bundlerHostname: string): string {
  return (
    globalThis.relotApiUrl ??
    `http://${bundlerHostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`
  );
}
