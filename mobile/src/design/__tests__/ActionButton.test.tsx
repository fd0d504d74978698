import { render, screen, userEvent } from '@testing-library/react-native';
import { ActionButton } from '@/design';

test('calls onPress once per press', async () => {
  const onPress = jest.fn();
  await render(<ActionButton label="Save" onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});
