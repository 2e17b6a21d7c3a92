import { screen } from '@testing-library/react-native';

import { renderApp } from '../helpers/renderApp';

function renderSignIn(locale: string) {
  return renderApp({
    isSignedIn: false,
    prepare: ({ device }) => {
      device.locale = locale;
    },
  });
}

async function chooseLanguage(name: string) {
  const app = await renderApp({ url: '/settings' });
  await app.user.press(await screen.findByRole('button', { name: /^Language/ }));
  await app.user.press(await screen.findByRole('radio', { name }));
  return app;
}

describe('the phone’s language', () => {
  it('labels the sign-in form', async () => {
    await renderSignIn('fr-BE');

    expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
  });

  it('words the validation messages', async () => {
    const { user } = await renderSignIn('de-AT');

    await user.press(await screen.findByRole('button', { name: 'Anmelden' }));

    expect(await screen.findByText('Geben Sie Ihr Passwort ein.')).toBeOnTheScreen();
  });

  it('is sent to the server, which writes its emails in it', async () => {
    const { user, server } = await renderSignIn('de-AT');
    server.intercept = () => ({ status: 200, body: {} });
    await user.press(await screen.findByText('Passwort vergessen?'));
    await user.paste(await screen.findByLabelText('E-Mail'), 'maya@shop.example');

    await user.press(screen.getByRole('button', { name: 'Code senden' }));
    await screen.findByText('Postfach prüfen');

    expect(server.requests).toMatchObject([{ headers: { 'accept-language': 'de' } }]);
  });
});

describe('the language in Settings', () => {
  it('applies to the open screen', async () => {
    await chooseLanguage('Deutsch');

    expect(await screen.findByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
  });
});
