import { convertValidationError } from "@rondara/functions/domain/schemas";
import { useFormik } from "formik";

import { translateError } from "../Utils/errors";
import { useLocale } from "./useLocale";

/** Returns `{ reason, params }` of the first failed rule of each invalid field. */
export function collectFieldErrors(schema, values) {
  try {
    schema.validateSync(values, { abortEarly: false });
    return {};
  } catch ({ inner: errors }) {
    const entries = errors.map((error) => {
      const { reason, params } = convertValidationError(error);
      return [error.path, { reason, params }];
    });
    return Object.fromEntries(entries.reverse());
  }
}

/**
 * Formik over a domain schema. `onSubmit` receives the values as the schema normalizes them.
 * `validate` replaces the schema's check for a form whose fields differ from the schema's.
 */
export function useForm({ schema, initialValues, validate, onSubmit }) {
  const { t } = useLocale();
  const formik = useFormik({
    initialValues,
    validate: validate ?? ((values) => collectFieldErrors(schema, values)),
    onSubmit: async (values) => onSubmit(schema ? schema.cast(values) : values),
  });

  /** Returns the `value`, `onChange` and `errorMessage` props of a field component. */
  function bindField(name) {
    const error = formik.touched[name] && formik.errors[name];
    return {
      value: formik.values[name],
      onChange: (value) => formik.setFieldValue(name, value),
      errorMessage: error ? translateError(t, error) : null,
    };
  }

  return { ...formik, bindField };
}
