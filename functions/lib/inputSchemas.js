// Rules for the callable parameters that no form edits. The rest are in domain/schemas.js.
import { array, boolean, object, string } from "yup";

import { LANGUAGES } from "../domain/constants.js";
import { MAX_SEATS } from "../domain/limits.js";
import { isTimeZone } from "./timeZones.js";

const MAX_CODE_TEXT_LENGTH = 500;

// Excludes "_", which separates the parts of a composite id, and "/", which would change the path.
export const idSchema = string()
  .strict()
  .required()
  .matches(/^[A-Za-z0-9-]{1,64}$/);

export const poolRequestSchema = object({ poolId: idSchema }).required();

export const memberIdsSchema = array(idSchema).strict().required().max(MAX_SEATS);

export const flagSchema = boolean().strict().required();

export const disclaimerSchema = flagSchema.oneOf([true]);

export const codeTextSchema = string().strict().defined().max(MAX_CODE_TEXT_LENGTH);

export const languageSchema = string().strict().required().oneOf(LANGUAGES);

export const timeZoneSchema = string().strict().required().test("timeZone", isTimeZone);
