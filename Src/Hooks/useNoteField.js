import { noteSchema } from "@rondara/functions/domain/schemas";
import { useDispatch, useSelector } from "react-redux";
import { object } from "yup";

import { noteDraftSaved } from "../Store/Slices/runtimeSlice";
import { translateError } from "../Utils/errors";
import { collectFieldErrors } from "./useForm";
import { useLocale } from "./useLocale";

const schema = object({ note: noteSchema });

/**
 * A sheet's optional note, kept under `draftKey` so that dismissing the sheet does not lose it.
 * `note` is the normalized text, or null when blank.
 */
export function useNoteField(draftKey) {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const text = useSelector((state) => state.runtime.noteDrafts[draftKey] ?? "");
  const setText = (nextText) => dispatch(noteDraftSaved({ draftKey, text: nextText }));
  const error = collectFieldErrors(schema, { note: text }).note;
  return {
    note: noteSchema.cast(text),
    isValid: !error,
    clearNote: () => setText(""),
    fieldProps: {
      isInSheet: true,
      isOptional: true,
      value: text,
      onChange: setText,
      errorMessage: error && translateError(t, error),
    },
  };
}
