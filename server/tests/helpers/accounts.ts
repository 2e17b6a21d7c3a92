import { randomUUID } from 'node:crypto';
import type { TestServer } from './testServer.js';

export const PASSWORD = 'correct horse battery';

export const SHOP_INPUT = {
  name: 'Vintage Corner',
  currency: 'EUR',
  fractionDigits: 2,
  timeZone: 'Europe/Berlin',
  defaultCommissionPct: 40,
  location: { name: 'Main Street', address: '1 Main Street' },
};

interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export class TestUser {
  accessToken: string;
  refreshToken: string;

  constructor(
    readonly server: TestServer,
    readonly userId: string,
    readonly email: string,
    tokens: Tokens,
  ) {
    this.accessToken = tokens.accessToken;
    this.refreshToken = tokens.refreshToken;
  }

  /** A supertest agent with this user's access token. */
  get client() {
    return this.server.createClient(this.accessToken);
  }

  sendRefresh() {
    const { refreshToken } = this;
    return this.server.createClient().post('/auth/refresh').send({ refreshToken });
  }

  /** Renews the tokens; needed after the clock has advanced past the access token's lifetime. */
  async refreshTokens() {
    const { body } = await this.sendRefresh().expect(200);
    this.accessToken = body.accessToken;
    this.refreshToken = body.refreshToken;
  }
}

export type TestMember = TestUser &
  Record<'shopId' | 'memberId' | 'locationId' | 'deviceId' | 'registerCode', string>;

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

export function sendLogin(server: TestServer, email: string, password = PASSWORD) {
  return server.createClient().post('/auth/login').send({ email, password });
}

export async function signUpUser(server: TestServer, displayName = 'Mara') {
  const email = createEmail();
  const { body } = await server
    .createClient()
    .post('/auth/signup')
    .send({ email, password: PASSWORD, displayName })
    .expect(201);
  return new TestUser(server, body.user.id, email, body);
}

async function registerDevice(
  { server, userId, email }: TestUser,
  session: Tokens & { member: { id: string; shopId: string } },
  locationId: string,
): Promise<TestMember> {
  const user = new TestUser(server, userId, email, session);
  const { body } = await user.client.post('/devices').send({ id: randomUUID() }).expect(200);
  return Object.assign(user, {
    shopId: session.member.shopId,
    memberId: session.member.id,
    locationId,
    deviceId: body.id as string,
    registerCode: body.registerCode as string,
  });
}

/** Signs up a user with a new shop on trial, one location and a registered device. */
export async function signUpOwner(server: TestServer) {
  const user = await signUpUser(server);
  const { body } = await user.client.post('/shops').send(SHOP_INPUT).expect(201);
  return registerDevice(user, body, body.location.id);
}

/** Signs up a user who joins the owner's shop by invite, with a registered device. */
export async function signUpStaff(server: TestServer, owner: TestMember) {
  const user = await signUpUser(server, 'Jonas');
  const { body: invite } = await owner.client.post('/invites').expect(201);
  const { body } = await user.client
    .post('/invites/accept')
    .send({ code: invite.code })
    .expect(200);
  return registerDevice(user, body, owner.locationId);
}

/** Signs the member in again, with a session and a device of its own. */
export async function signInOnNewDevice(server: TestServer, member: TestMember) {
  const { body } = await sendLogin(server, member.email).expect(200);
  return registerDevice(member, body, member.locationId);
}

/** Changes the plan through the fake store. */
export async function subscribe(owner: TestMember, plan: 'single' | 'network' | 'expired') {
  const purchase = { receipt: `receipt:${plan}`, plan: plan === 'expired' ? 'single' : plan };
  const { body } = await owner.client.post('/subscription/verify').send(purchase).expect(200);
  return body.shop;
}

/** Requests a reset code and reads it from the email. */
export async function requestResetCode(server: TestServer, email: string) {
  await server.createClient().post('/auth/password/forgot').send({ email }).expect(204);
  return /\d{8}/.exec(server.sentMail.at(-1)!.text)![0];
}
