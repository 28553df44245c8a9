import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { FailureCallout } from '../../../src/components/FailureCallout';
import { createI18n } from '../../../src/modules/localization/createI18n';

test('a failure is announced when it appears', () => {
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <FailureCallout message="Not saved" />
    </I18nextProvider>,
  );
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Not saved');
});
