const LOCALE_BY_LANGUAGE = { en: 'en-US', es: 'es-419' };

// Constructing an Intl formatter is slow on Hermes, so each is constructed once, on first use.
const formatterByKey = new Map();

function formatValue(FormatterClass, language, options, value) {
  const key = JSON.stringify([language, options]);
  if (!formatterByKey.has(key)) {
    formatterByKey.set(key, new FormatterClass(LOCALE_BY_LANGUAGE[language], options));
  }
  return formatterByKey.get(key).format(value);
}

/** Returns the number and date format functions of `language`. The date functions take a Date or an ISO string. */
export function createFormats(language) {
  const formatDateValue = (date, options) => formatValue(Intl.DateTimeFormat, language, options, new Date(date));
  return {
    formatNumber: (value, maximumFractionDigits = 0) =>
      formatValue(Intl.NumberFormat, language, { maximumFractionDigits }, value),
    formatPercent: (ratio) => formatValue(Intl.NumberFormat, language, { style: 'percent' }, ratio),
    formatDate: (date) => formatDateValue(date, { year: 'numeric', month: 'long', day: 'numeric' }),
    formatTime: (date) => formatDateValue(date, { hour: 'numeric', minute: '2-digit' }),
  };
}
