/** Returns `durationSec` with its unit and at most one decimal. The second argument is from useLocalization. */
export function formatSeconds(durationSec, { t, formatNumber }) {
  return t('result.seconds', { seconds: formatNumber(durationSec, 1) });
}
