import { useLocalization } from '../modules/localization/useLocalization';
import { Text } from './Text';

/** The reason of a compatibility record, and its warning if it has one. */
export function CompatibilityReason({ compatibility, isCompact = false }) {
  const { localize } = useLocalization();
  return (
    <>
      <Text variant={isCompact ? 'caption' : 'body'} color={isCompact ? 'secondaryText' : 'text'}>
        {localize(compatibility.reason)}
      </Text>
      {compatibility.warning && (
        <Text variant={isCompact ? 'captionStrong' : 'bodyStrong'} color="warning">
          {localize(compatibility.warning)}
        </Text>
      )}
    </>
  );
}
