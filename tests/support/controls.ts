import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the control, presses it, and flushes the updates that follow. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
