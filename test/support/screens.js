import {
  act,
  configure,
  fireEvent,
  screen,
} from '@testing-library/react-native';

configure({ asyncUtilTimeout: 30_000 });

export const metrics = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

/** Does something, and lets the work that it starts come to rest. */
export const settle = (work = () => {}) =>
  act(async () => {
    await work();
    await new Promise(resolve => setTimeout(resolve, 50));
  });

export async function press(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  await settle(() => {
    fireEvent.press(controls.at(-1));
  });
}

export async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await settle(() => fireEvent.changeText(field, text));
}
