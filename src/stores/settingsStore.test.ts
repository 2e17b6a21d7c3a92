import { createSettingsStore } from './settingsStore';

function createStorage(entries = new Map<string, string>()) {
  return {
    getItem: (key: string) => Promise.resolve(entries.get(key) ?? null),
    setItem: (key: string, value: string) => Promise.resolve(void entries.set(key, value)),
    removeItem: (key: string) => Promise.resolve(void entries.delete(key)),
  };
}

async function loadStore(storage: ReturnType<typeof createStorage>) {
  const store = createSettingsStore(storage);
  await new Promise((resolve) => store.subscribe((state) => state.isLoaded && resolve(state)));
  return store;
}

describe('settingsStore', () => {
  it('restores the theme preference after a restart', async () => {
    const storage = createStorage();
    (await loadStore(storage)).getState().setThemePreference('dark');

    expect((await loadStore(storage)).getState().themePreference).toBe('dark');
  });

  it('restores the language preference after a restart', async () => {
    const storage = createStorage();
    (await loadStore(storage)).getState().setLanguagePreference('fr');

    expect((await loadStore(storage)).getState().languagePreference).toBe('fr');
  });

  it('follows the system theme when the stored value is corrupt', async () => {
    const store = await loadStore(createStorage(new Map([['settings', '{']])));

    expect(store.getState().themePreference).toBe('system');
  });
});
