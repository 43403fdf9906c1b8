/**
 * Field builders. Each returns JSON Schema, so one declaration validates a form, validates a push
 * and documents the API. A field without a `default` is required.
 */
import { LIMITS } from './limits.js';

export const requiredText = (maxLength) => ({ type: 'string', minLength: 1, maxLength });
export const text = (maxLength) => ({ type: 'string', maxLength, default: '' });
export const email = () => ({ ...requiredText(LIMITS.emailLength), format: 'email' });
export const integer = (minimum, maximum) => ({ type: 'integer', minimum, maximum });
export const number = (minimum, maximum) => ({ type: 'number', minimum, maximum });
export const requiredBoolean = () => ({ type: 'boolean' });
export const boolean = () => ({ type: 'boolean', default: false });
export const oneOf = (values) => ({ type: 'string', enum: values });
export const calendarDate = () => ({ type: 'string', format: 'date' });
export const instant = () => ({ type: 'string', format: 'date-time' });
export const uuid = () => ({ type: 'string', format: 'uuid' });
export const list = (items, maxItems) => ({ type: 'array', items, maxItems, default: [] });
export const object = (properties) => ({ type: 'object', properties });

/** An instant that has already happened. A later value is clamped to the receipt time. */
export const pastInstant = () => ({ ...instant(), 'x-past': true });

/** The ID of a record of `entity` in the same organization. */
export const reference = (entity) => ({ ...uuid(), 'x-entity': entity });

export const optional = (field) => ({ ...field, nullable: true, default: null });
export const withDefault = (field, value) => ({ ...field, default: value });

export const rating = () => integer(1, 5);
export const photoKeys = () => list(uuid(), LIMITS.photosPerRecord);
export const coordinateFields = () => ({
  lat: optional(number(-90, 90)),
  lng: optional(number(-180, 180)),
});
