import { useFormik, type FormikConfig } from 'formik';
import { showFailure } from '@/lib/forms';

interface FormConfig<Values> extends Pick<FormikConfig<Values>, 'initialValues' | 'validate'> {
  submit: (values: Values) => Promise<unknown>;
}

export type Form<Values extends object> = ReturnType<typeof useFormik<Values>>;

/** Formik for a form that the server answers: a refusal lands at its field or in `status`, and nothing typed is lost. */
export function useForm<Values extends object>({ submit, ...config }: FormConfig<Values>): Form<Values> {
  return useFormik<Values>({
    ...config,
    validateOnBlur: false,
    onSubmit: async (values, form) => {
      form.setStatus(undefined);
      await submit(values).catch((error: unknown) => showFailure(form, values, error));
    },
  });
}
