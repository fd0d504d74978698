import './nativeModules';
import { render, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { HealthAccessPrompt, useHealthStatus } from '@/features/health';
import { CameraExplainer } from '@/features/scan/CameraExplainer';
import { PermissionExplainer } from '@/features/speak/PermissionExplainer';

jest.mock('@/features/health/useHealthActions', () => ({
  useHealthStoreName: () => 'Health',
  useHealthActions: () => ({ grantAccess: jest.fn() }),
}));

const isIos = Platform.OS === 'ios';

function expectButtons(names: (string | RegExp)[]) {
  expect(screen.getAllByRole('button')).toHaveLength(names.length);
  for (const name of names) expect(screen.getByRole('button', { name })).toBeTruthy();
}

test('on iOS, the microphone explainer leads only to the system prompt', async () => {
  await renderRouter({
    index: () => <PermissionExplainer onContinue={jest.fn()} onTypeInstead={jest.fn()} />,
  });
  expectButtons(isIos ? ['Continue'] : ['Back', 'Continue', 'Type instead']);
});

test.each([
  ['undetermined', !isIos],
  ['denied', true],
])('with camera access=%s, canDecline=%p', async (access, canDecline) => {
  await renderRouter({
    index: () => (
      <CameraExplainer access={access} onEnableCamera={jest.fn()} onTypeNumber={jest.fn()} />
    ),
  });
  expectButtons(
    canDecline
      ? ['Back', access === 'denied' ? /settings/i : 'Continue', 'Type the number']
      : ['Continue'],
  );
});

test.each([
  ['undetermined', isIos ? 'Continue' : 'Grant access'],
  ['denied', 'Grant access'],
])('health access=%s offers %s', async (access, expectedName) => {
  useHealthStatus.setState({ access });
  await render(<HealthAccessPrompt />);
  expectButtons([expectedName]);
});
