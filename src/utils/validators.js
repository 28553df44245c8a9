export function isBoolean(value) {
  return typeof value === 'boolean';
}

export function isString(value) {
  return typeof value === 'string';
}

export function isDateString(value) {
  return isString(value) && !Number.isNaN(Date.parse(value));
}

export function isPlainObject(value) {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns a validator that accepts null, undefined and whatever `isValid` accepts. */
export function createOptionalValidator(isValid) {
  return (value) => value === null || value === undefined || isValid(value);
}

/** Returns a validator for an object whose fields pass `validatorByField`. Other fields are not checked. */
export function createObjectValidator(validatorByField) {
  const fields = Object.keys(validatorByField);
  return (value) => isPlainObject(value) && fields.every((field) => validatorByField[field](value[field]));
}
