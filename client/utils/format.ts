import i18next from "i18next";

export function getLocale() {
  return i18next.language === "es" ? "es-ES" : "en-GB";
}

// Creating a formatter is slow on Hermes, and a list formats many prices.
const PRICE_FORMATS = {
  "en-GB": new Intl.NumberFormat("en-GB", { style: "currency", currency: "EUR" }),
  "es-ES": new Intl.NumberFormat("es-ES", { style: "currency", currency: "EUR" }),
};

export function formatPrice(cents: number) {
  return PRICE_FORMATS[getLocale()].format(cents / 100);
}

/** Reads an RFC 3339 instant, or a calendar date (2027-10-01) as that day on this device. */
export function parseDate(value: string | number) {
  return new Date(typeof value === "string" && value.length === 10 ? `${value}T12:00:00` : value);
}

/** "6 Jul", with the year when it is not the current one. */
export function formatDate(value: string | number) {
  const date = parseDate(value);
  const year = date.getFullYear() === new Date().getFullYear() ? undefined : "numeric";
  return date.toLocaleDateString(getLocale(), { day: "numeric", month: "short", year });
}

export function formatTime(instant: string | number) {
  return new Date(instant).toLocaleTimeString(getLocale(), { hour: "2-digit", minute: "2-digit" });
}

export function formatDateTime(instant: string | number) {
  return `${formatDate(instant)}, ${formatTime(instant)}`;
}

/** "2027–28" for the school year that starts in 2027. */
export function formatSchoolYear(startYear: number) {
  return `${startYear}–${String(startYear + 1).slice(-2)}`;
}

/** "Marc, Nora and Lucía". Hermes has no Intl.ListFormat. */
export function formatList(values: string[]) {
  if (values.length < 2) return values.join("");
  return i18next.t("common.listPair", {
    first: values.slice(0, -1).join(", "),
    last: values.at(-1),
  });
}

/** Joins the parts that have a value: "Lucía · Size 8". */
export function joinDetails(...parts: (string | false | null | undefined)[]) {
  return parts.filter(Boolean).join(" · ");
}

export function getFirstName(fullName: string) {
  return fullName.split(" ")[0] ?? fullName;
}

export function formatCount(count: number) {
  return count.toLocaleString(getLocale());
}
