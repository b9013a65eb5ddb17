import { getIn, setIn, type FormikErrors, type FormikProps } from 'formik';
import type * as z from 'zod';
import { ApiError, problemOf } from './api-error';

/** A form's `validate`, from the schema that the server checks too. Each field gets its first problem. */
export function validateWith<Values>(
  schema: z.ZodType,
  toInput: (values: Values) => unknown = (values) => values,
): (values: Values) => FormikErrors<Values> {
  return (values) => {
    const issues = schema.safeParse(toInput(values)).error?.issues ?? [];
    return issues.reduceRight<FormikErrors<Values>>(
      (errors, issue) => setIn(errors, issue.path.join('.'), issue.message),
      {},
    );
  };
}

type Form<Values> = Pick<FormikProps<Values>, 'values' | 'errors' | 'submitCount' | 'setFieldValue'>;

/** A field's problem, once the user has tried to submit. */
export function fieldError<Values>(form: Form<Values>, name: string): string | undefined {
  const error: unknown = getIn(form.errors, name);
  return form.submitCount > 0 && typeof error === 'string' ? error : undefined;
}

/** The props that bind a `Field` to a form's text value. */
export function textField<Values>(
  form: Form<Values>,
  name: string,
): { value: string; error: string | undefined; onChangeText: (text: string) => void } {
  return {
    value: getIn(form.values, name),
    error: fieldError(form, name),
    onChangeText: (text) => void form.setFieldValue(name, text),
  };
}

/** Puts a failed submit beside the field that the server names, or else in the form's `status`. What was typed stays. */
export function showFailure<Values>(
  form: Pick<FormikProps<Values>, 'setFieldError' | 'setStatus'>,
  values: Values,
  error: unknown,
): void {
  const field = error instanceof ApiError ? error.detail.field : undefined;
  if (field && getIn(values, field) !== undefined) form.setFieldError(field, problemOf(error));
  else form.setStatus(problemOf(error));
}
