import { createPhoneServices } from '../../../src/native/phone';

test('no share ever waits, and listening for one is harmless', async () => {
  const { shares } = createPhoneServices();
  const unsubscribe = shares.subscribe(jest.fn());
  expect(await shares.take()).toBeNull();
  expect(unsubscribe).not.toThrow();
});
