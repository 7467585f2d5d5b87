import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { settle } from './app';

const handlers = new Set();

beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
});

/** As on Android, the newest handler is asked first. */
export async function pressBack() {
  act(() => void [...handlers].reverse().some((handler) => handler()));
  await settle();
}
