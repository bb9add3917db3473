import { useTranslation } from "react-i18next";

import { CartButton } from "@/components/navigation/CartButton";
import { QueryList } from "@/components/ui/QueryList";
import { Screen } from "@/components/ui/Screen";
import { SectionHeading } from "@/components/ui/SectionHeading";
import { useAccount } from "@/hooks/account";
import { usePupilsQuery } from "@/hooks/pupils";
import { formatSchoolYear, getFirstName } from "@/utils/format";

import { InboxButton } from "./InboxButton";
import { NoChildren } from "./NoChildren";
import { OrderUpdates } from "./OrderUpdates";
import { PupilCard } from "./PupilCard";

export function HomeScreen() {
  const { t } = useTranslation();
  const { fullName } = useAccount();
  const pupilsQuery = usePupilsQuery();
  const schoolYear = pupilsQuery.data?.[0]?.schoolYear;
  return (
    <Screen
      isTab
      title={t("home.greeting", { name: getFirstName(fullName) })}
      actions={
        <>
          <InboxButton />
          {pupilsQuery.data?.length !== 0 && <CartButton />}
        </>
      }
    >
      <QueryList
        query={pupilsQuery}
        getKey={(pupil) => pupil.id}
        renderItem={(pupil) => <PupilCard pupil={pupil} />}
        empty={<NoChildren />}
        header={
          schoolYear && (
            <>
              <OrderUpdates />
              <SectionHeading
                title={t("common.schoolYear", { years: formatSchoolYear(schoolYear) })}
              />
            </>
          )
        }
      />
    </Screen>
  );
}
