import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits until the control is enabled, presses it, and flushes the updates that follow. */
export async function pressControl(role, name) {
  const options = { name, disabled: false };
  await screen.findByRole(role, options);
  // `findBy` yields after its match, and `fireEvent` silently ignores an unmounted element.
  await act(async () => fireEvent.press(screen.getByRole(role, options)));
}

export async function fillField(label, text) {
  await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}
