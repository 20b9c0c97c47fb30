import { ValidationError, type Schema } from 'yup';

import { createRefusal } from './createRefusal';

/** Returns `data` cast by `schema`, without unknown fields, or refuses with `invalidRequest`. */
export function parseRequest<Data>(schema: Schema<Data>, data: unknown): Data {
  try {
    return schema.validateSync(data, { stripUnknown: true });
  } catch (error) {
    // yup's messages quote the value, so only the path is reported. Its string transforms throw a
    // TypeError, which has no path, when the value is an object or an array.
    const fieldPath = error instanceof ValidationError && error.path ? `.${error.path}` : '';
    throw createRefusal('invalidRequest', `request.data${fieldPath} does not match the schema`);
  }
}
