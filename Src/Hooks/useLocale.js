import { getDirection } from "@rondara/functions/domain/languages";
import { createContext, useContext, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { selectFormatLocale, selectLanguage } from "../Store/Selectors/sessionSelectors";
import { languageChosen } from "../Store/Slices/deviceSlice";
import { createFormatters } from "../Utils/formatters";
import { useToday, useUserId } from "./useSession";

export const LocaleContext = createContext(null);

/** Builds the value of LocaleContext. It is shared, so that a Text needs no subscription. */
export function useLocaleContextValue() {
  const { i18n } = useTranslation();
  const language = useSelector(selectLanguage);
  const locale = useSelector(selectFormatLocale);
  const today = useToday();
  const userId = useUserId();

  return useMemo(() => {
    const t = i18n.getFixedT(locale);
    return {
      t,
      language,
      locale,
      direction: getDirection(language),
      ...createFormatters({ t, language, locale, today, userId }),
    };
  }, [i18n, language, locale, today, userId]);
}

/** Returns `t`, `language`, `locale`, `direction` and the functions of Utils/formatters. */
export function useLocale() {
  return useContext(LocaleContext);
}

export function useChooseLanguage() {
  const dispatch = useDispatch();
  return (language) => dispatch(languageChosen(language));
}
