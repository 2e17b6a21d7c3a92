import { randomUUID } from 'node:crypto';

export interface Login {
  email: string;
  password: string;
}

async function postJson(url: string, body: object, accessToken?: string): Promise<unknown> {
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`POST ${url}: ${response.status} ${await response.text()}`);
  return response.json();
}

/** Signs up an owner with an empty shop (EUR, 40 % commission, in its trial) on the real server. */
export async function createShopAccount(apiUrl: string): Promise<Login> {
  const login = { email: `owner-${randomUUID().slice(0, 8)}@example.com`, password: randomUUID() };
  const { accessToken } = (await postJson(`${apiUrl}/auth/signup`, {
    ...login,
    displayName: 'Nora Lang',
  })) as { accessToken: string };
  const shop = {
    name: 'Second Story',
    currency: 'EUR',
    fractionDigits: 2,
    timeZone: 'Europe/Paris',
    defaultCommissionPct: 40,
    location: { name: 'Main store', address: '12 Market Street' },
  };
  await postJson(`${apiUrl}/shops`, shop, accessToken);
  return login;
}
