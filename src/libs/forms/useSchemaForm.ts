import {
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type ResolverResult,
  type UseFormReturn,
} from 'react-hook-form';
import * as v from 'valibot';

/** Returns a form with flat fields, which `schema` validates and converts on submit. */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: v.GenericSchema<Values, Output>,
  defaultValues: DefaultValues<NoInfer<Values>>,
): UseFormReturn<Values, unknown, Output> {
  // Under Metro, @hookform/resolvers would add a second copy of both libraries to the bundle.
  function resolveValues(values: Values): ResolverResult<Values, Output> {
    const result = v.safeParse(schema, values, { abortPipeEarly: true });
    if (result.success) {
      return { values: result.output, errors: {} };
    }
    const errors = result.issues.map(issue => [
      v.getDotPath(issue),
      { type: issue.type, message: issue.message },
    ]);
    return { values: {}, errors: Object.fromEntries(errors) as FieldErrors<Values> };
  }

  return useForm<Values, unknown, Output>({ resolver: resolveValues, defaultValues });
}
