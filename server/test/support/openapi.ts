import { readFileSync } from 'node:fs';

const document = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

/** Replaces references, and reduces a union to its last variant, which has the most fields. */
function resolveSchema(schema) {
  if (schema.$ref) {
    return resolveSchema(document.components.schemas[schema.$ref.split('/').at(-1)]);
  }
  const variants = schema.allOf ?? schema.oneOf ?? schema.anyOf;
  return variants ? resolveSchema(variants.at(-1)) : schema;
}

function buildParameterSchema(operation, location: 'path' | 'query') {
  const parameters = (operation.parameters ?? []).filter((parameter) => parameter.in === location);
  return {
    type: 'object',
    properties: Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])),
    required: parameters.filter(({ required }) => required).map(({ name }) => name),
  };
}

/** `schema` describes a whole request: `{ path, query, body }`. */
export const OPERATIONS = Object.entries<object>(document.paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, operation]) => {
    const body = operation.requestBody?.content['application/json']?.schema;
    const properties = {
      path: buildParameterSchema(operation, 'path'),
      query: buildParameterSchema(operation, 'query'),
      ...(body && { body }),
    };
    const schema = { type: 'object', properties, required: Object.keys(properties) };
    return { operationId: operation.operationId, method, path, schema };
  }),
);

/** Builds the smallest valid value. `findValue` overrides a field by its name, even an optional one. */
export async function buildSample(unresolvedSchema, findValue: (name: string) => unknown) {
  const schema = resolveSchema(unresolvedSchema);
  if (schema.type === 'array') {
    return [await buildSample(schema.items, findValue)];
  }
  if (schema.type !== 'object') {
    const sampleText = { uuid: crypto.randomUUID(), date: '2027-01-25' }[schema.format] ?? 'sample';
    return schema.enum?.[0] ?? { string: sampleText, integer: 1, number: 1 }[schema.type] ?? true;
  }
  const sample = {};
  for (const [name, property] of Object.entries(schema.properties)) {
    const isRequired = schema.required?.includes(name);
    sample[name] =
      (await findValue(name)) ?? (isRequired ? await buildSample(property, findValue) : undefined);
  }
  return sample;
}

/** Yields copies of `sample` in which one field, at any depth, has one of `listValues(schema)`. */
export function* iterateMutations(unresolvedSchema, sample, listValues, field = '') {
  const schema = resolveSchema(unresolvedSchema);
  for (const value of listValues(schema, field)) {
    yield { field, value, sample: value };
  }
  if (schema.type === 'array') {
    for (const mutation of iterateMutations(schema.items, sample?.[0], listValues, `${field}.0`)) {
      yield { ...mutation, sample: [mutation.sample] };
    }
  }
  for (const [name, property] of Object.entries(schema.properties ?? {})) {
    for (const mutation of iterateMutations(
      property,
      sample?.[name],
      listValues,
      `${field}.${name}`,
    )) {
      yield { ...mutation, sample: { ...sample, [name]: mutation.sample } };
    }
  }
}
