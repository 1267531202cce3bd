import * as v from 'valibot';

interface ParsedField<Value> {
  /** Undefined if the text is invalid. */
  value?: Value;
  errorMessage?: string;
}

/** Validates the text of a field that is not part of a form. */
export function parseField<Value>(
  schema: v.GenericSchema<string, Value>,
  text: string,
): ParsedField<Value> {
  const result = v.safeParse(schema, text, { abortEarly: true });
  return result.success ? { value: result.output } : { errorMessage: result.issues[0].message };
}
