import { t } from "i18next";

import type { Schema } from "@/api/types";

import { formatDate, formatList, getLocale, joinDetails, parseDate } from "./format";

const WEEKDAY_KEYS = ["mon", "tue", "wed", "thu", "fri", "sat", "sun"] as const;

/** The API's weekday numbers, with Monday as 1. */
export const WEEKDAYS = WEEKDAY_KEYS.map((_, index) => index + 1);

export function capitalizeText(text: string) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatWeekday(weekday: number, length: "long" | "short") {
  return t(`activities.weekdays.${length}.${WEEKDAY_KEYS[weekday - 1] ?? "mon"}`);
}

/** "Friday", or "Mon and Wed". */
export function formatSlotDays({ weekdays }: Schema<"SlotSchedule">) {
  const length = weekdays.length === 1 ? "long" : "short";
  return capitalizeText(formatList(weekdays.map((weekday) => formatWeekday(weekday, length))));
}

export function formatSlotTimes({ start, end }: Schema<"SlotSchedule">) {
  return `${start}–${end}`;
}

export function formatSlot(slot: Schema<"SlotSchedule">) {
  return joinDetails(formatSlotDays(slot), formatSlotTimes(slot));
}

function formatDateWithYear(date: string) {
  return parseDate(date).toLocaleDateString(getLocale(), {
    day: "numeric",
    month: "short",
    year: "numeric",
  });
}

/** A range that spans two years names both, even if one is the current year. */
export function formatDateRange(firstDay: string, lastDay: string) {
  const isSameYear = parseDate(firstDay).getFullYear() === parseDate(lastDay).getFullYear();
  const formatDay = isSameYear ? formatDate : formatDateWithYear;
  return `${formatDay(firstDay)} – ${formatDay(lastDay)}`;
}

/** "October 2027" for any date of that month. */
export function formatMonth(date: string) {
  return parseDate(date).toLocaleDateString(getLocale(), { month: "long", year: "numeric" });
}

/** Names the changes that an activity permits, as a translation key's last segment. */
export function getPermittedChanges(rule: { allowSlotChange: boolean; allowCancel: boolean }) {
  if (rule.allowSlotChange) return rule.allowCancel ? "both" : "slotOnly";
  return rule.allowCancel ? "cancelOnly" : "none";
}
