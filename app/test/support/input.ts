import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the last control of this name, which is a dialog's if one is open, and lets the result settle. */
export async function press(name: string | RegExp, role = 'button') {
  const control = (await screen.findAllByRole(role, { name })).at(-1)!;
  fireEvent.press(control);
  await act(() => new Promise(setImmediate));
}

export async function type(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
}
