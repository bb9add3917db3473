import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { ACTIVITY_CATEGORIES } from "@/theme/activityCategories";
import { TONES } from "@/theme/tones";
import { capitalizeText, formatSlotTimes, formatWeekday, WEEKDAYS } from "@/utils/activities";
import { sumValues } from "@/utils/collections";
import { formatPrice, joinDetails } from "@/utils/format";

const FRIDAY = 5;

type TimetableProps = { pupilName: string; enrolments: Schema<"Enrolment">[] };

/** One row for each start time, and a column for each school day and each weekend day in use. */
export function Timetable({ pupilName, enrolments }: TimetableProps) {
  const { t } = useTranslation();
  const weekdays = WEEKDAYS.filter(
    (weekday) =>
      weekday <= FRIDAY || enrolments.some(({ slot }) => slot.weekdays.includes(weekday)),
  );
  const startTimes = [...new Set(enrolments.map(({ slot }) => slot.start))].sort();
  const totalCents = sumValues(enrolments, (enrolment) => enrolment.monthlyCents);
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText role="heading" variant="strong">
          {t("activities.week", { name: pupilName })}
        </AppText>
        <AppText variant="secondary">
          {t("activities.monthlyTotal", { price: formatPrice(totalCents) })}
        </AppText>
      </View>
      <View className="flex-row gap-1.5">
        {weekdays.map((weekday) => (
          <View key={weekday} className="flex-1 gap-1.5">
            <AppText
              aria-hidden
              variant="caption"
              maxFontSizeMultiplier={1.3}
              className="text-center"
            >
              {capitalizeText(formatWeekday(weekday, "short"))}
            </AppText>
            {startTimes.map((start) => (
              <TimetableCell
                key={start}
                weekday={weekday}
                enrolment={enrolments.find(
                  ({ slot }) => slot.start === start && slot.weekdays.includes(weekday),
                )}
              />
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}

function TimetableCell({
  weekday,
  enrolment,
}: {
  weekday: number;
  enrolment?: Schema<"Enrolment">;
}) {
  if (!enrolment) return <View className="h-14 rounded-xl bg-canvas" />;
  const { icon, tone } = ACTIVITY_CATEGORIES[enrolment.category];
  return (
    <View
      accessible
      role="img"
      aria-label={joinDetails(
        formatWeekday(weekday, "long"),
        formatSlotTimes(enrolment.slot),
        enrolment.activityName,
      )}
      className={`h-14 items-center justify-center gap-0.5 rounded-xl ${TONES[tone].background}`}
    >
      <Icon name={icon} color={TONES[tone].color} />
      <AppText maxFontSizeMultiplier={1.2} className={`font-strong text-xs ${TONES[tone].text}`}>
        {enrolment.slot.start}
      </AppText>
    </View>
  );
}
