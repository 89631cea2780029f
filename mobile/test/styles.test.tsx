import {Button, Text} from '@components/ui';
import {act, render, screen} from '@testing-library/react-native';
import {colorScheme} from 'nativewind';
import {loadStyles} from './styles';

beforeAll(loadStyles);

it("turns classes into a phone's styles, in light and dark", () => {
  render(
    <>
      <Text variant="title">Wallet</Text>
      <Button label="Send" onPress={() => {}} />
    </>,
  );
  expect(screen.getByText('Wallet')).toHaveStyle({
    fontFamily: 'Inter-Bold',
    fontSize: 24,
    color: 'rgba(15, 23, 42, 1)',
  });
  expect(screen.getByRole('button')).toHaveStyle({
    minHeight: 56,
    backgroundColor: 'rgba(37, 99, 235, 1)',
  });

  act(() => colorScheme.set('dark'));
  expect(screen.getByText('Wallet')).toHaveStyle({color: 'rgba(241, 245, 249, 1)'});
});
