export interface DemoLogin {
  email: string;
  password: string;
  displayName: string;
}

export const DEMO_LOGINS = {
  owner: {
    email: 'owner@example.com',
    password: 'vintage-nord-demo',
    displayName: 'Maya Lindqvist',
  },
  staff: { email: 'staff@example.com', password: 'vintage-nord-demo', displayName: 'Jonas Becker' },
} satisfies Record<string, DemoLogin>;
