import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { FailureCallout } from '../../../src/components/FailureCallout';
import { EnglishProvider } from '../../support/EnglishProvider';

test('a failure is announced when it appears', () => {
  render(
    <EnglishProvider>
      <FailureCallout message="Not saved" />
    </EnglishProvider>,
  );
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Not saved');
});
