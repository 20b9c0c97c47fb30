import { renderHookAsync } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { useToasts } from '../../src/ui/useToasts';

const mockToast = { show: jest.fn() };
jest.mock('react-native-toast-notifications', () => ({ useToast: () => mockToast }));

it.each([
  ['top', true],
  ['bottom', false],
])(
  'positions a toast at the %s when Keyboard.isVisible returns %s',
  async (placement, isVisible) => {
    jest.spyOn(Keyboard, 'isVisible').mockReturnValue(isVisible);
    const { result } = await renderHookAsync(useToasts);

    result.current.showError('Not saved');

    expect(mockToast.show).toHaveBeenLastCalledWith('Not saved', { type: 'danger', placement });
  },
);
