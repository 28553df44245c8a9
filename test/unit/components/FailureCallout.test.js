import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { FailureCallout } from '../../../src/components/FailureCallout';
import { createI18n } from '../../../src/modules/localization/createI18n';
import { LocalizationContext } from '../../../src/modules/localization/useLocalization';

test('a failure is announced when it appears', () => {
  render(
    <LocalizationContext value={{ language: 'en', t: createI18n('en').t }}>
      <FailureCallout message="Not saved" />
    </LocalizationContext>,
  );
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Not saved');
});
