import { LIMITS } from "@iom/core/limits";
import { COUNTRY_CODES, getCountryName } from "@iom/core/locales/countries";
import { CURRENCIES } from "@iom/core/money/currency";
import type { SpreadsheetField } from "@iom/core/spreadsheets";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useQuery } from "../../data/use-query";
import type { Option } from "../../ui/tabs";
import { useFormatter } from "../../ui/use-formatter";

/** The values that can stand for a column that files often lack. */
export function useConstantOptions(): Partial<Record<SpreadsheetField, Option<string>[]>> {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const priceLists = useQuery("listPriceLists", { limit: LIMITS.pageSize }).data?.items;

  return useMemo(() => {
    function toOption(value: string, text = value): Option<string> {
      return { value, label: t("spreadsheetImports.constant", { value: text }) };
    }
    const countries = COUNTRY_CODES.map((code) => toOption(code, getCountryName(code, language)));
    return {
      priceList: priceLists?.map(({ name }) => toOption(name)),
      currency: CURRENCIES.map((currency) => toOption(currency)),
      country: countries.sort((a, b) => a.label.localeCompare(b.label)),
    };
  }, [t, language, priceLists]);
}
