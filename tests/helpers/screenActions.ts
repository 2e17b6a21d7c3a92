import { act, screen, type userEvent } from '@testing-library/react-native';

import type { FakeAdapters } from '../fakes/createFakeAdapters';

type AccessibleName = string | RegExp;

/** Each action first waits until its control is on the screen. */
export interface ScreenActions {
  pressControl: (role: string, name: AccessibleName) => Promise<void>;
  pressButton: (name: AccessibleName) => Promise<void>;
  /** Presses a radio button. */
  chooseOption: (name: AccessibleName) => Promise<void>;
  fillFields: (textsByLabel: Record<string, string>) => Promise<void>;
  /** Reports `codes` to the open scanner without a render in between. */
  scanCodes: (...codes: string[]) => Promise<void>;
}

export function createScreenActions(
  user: ReturnType<typeof userEvent.setup>,
  adapters: FakeAdapters,
): ScreenActions {
  async function pressControl(role: string, name: AccessibleName): Promise<void> {
    await user.press(await screen.findByRole(role, { name }));
  }

  return {
    pressControl,
    pressButton: (name) => pressControl('button', name),
    chooseOption: (name) => pressControl('radio', name),
    async fillFields(textsByLabel) {
      for (const [label, text] of Object.entries(textsByLabel)) {
        await user.paste(await screen.findByLabelText(label), text);
      }
    },
    async scanCodes(...codes) {
      await screen.findByTestId('camera');
      act(() => codes.forEach((code) => adapters.scanner.scanCode(code)));
    },
  };
}
