import { noteSchema } from "@rondara/functions/domain/schemas";
import { useState } from "react";
import { object } from "yup";

import { translateError } from "../Utils/errors";
import { collectFieldErrors } from "./useForm";
import { useLocale } from "./useLocale";

const schema = object({ note: noteSchema });

/** State of a sheet's optional note. `note` is the normalized text, or null when blank. */
export function useNoteField() {
  const { t } = useLocale();
  const [text, setText] = useState("");
  const error = collectFieldErrors(schema, { note: text }).note;
  return {
    note: noteSchema.cast(text),
    isValid: !error,
    fieldProps: {
      isInSheet: true,
      isOptional: true,
      value: text,
      onChange: setText,
      errorMessage: error && translateError(t, error),
    },
  };
}
