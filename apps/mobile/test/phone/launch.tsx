import { configure, render, screen, userEvent } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

// Waiting advances a fake clock, so a slow machine can't run out of time.
jest.useFakeTimers();
configure({ asyncUtilTimeout: 30_000 });

/** Runs an entry file, and gives the function that opens the component it registered. */
export function loadEntry(runEntry) {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  runEntry();
  const [, getRoot] = register.mock.calls.find(([name]) => name === 'Warmread');
  const Root = getRoot();
  return () => render(<Root />);
}

export async function press(text) {
  await userEvent.press(await screen.findByText(text));
}
