import { parseDate } from "./format";

const padTwoDigits = (value: number) => String(value).padStart(2, "0");

/** Converts between a picker's local Date and the API's "2027-10-01" and "17:00". */
export const DATE_TIME_CODECS = {
  date: {
    parse: parseDate,
    serialize: (date: Date) =>
      `${date.getFullYear()}-${padTwoDigits(date.getMonth() + 1)}-${padTwoDigits(date.getDate())}`,
  },
  time: {
    parse: (time: string) => new Date(`2000-01-01T${time}:00`),
    serialize: (date: Date) =>
      `${padTwoDigits(date.getHours())}:${padTwoDigits(date.getMinutes())}`,
  },
};
