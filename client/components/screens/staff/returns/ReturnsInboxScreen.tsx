import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Schema } from "@/api/types";
import { Banner } from "@/components/ui/Banner";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { QueryList } from "@/components/ui/QueryList";
import { Screen } from "@/components/ui/Screen";
import { SearchInput } from "@/components/ui/SearchInput";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { SubjectSheet, useSheetSubject } from "@/components/ui/SubjectSheet";
import { useDropOffsQuery, type DropOff } from "@/hooks/dropOffs";
import { useStaffShopQuery } from "@/hooks/stock";

import { DropOffCard } from "./DropOffCard";
import { ReceiveDropOffForm } from "./ReceiveDropOffForm";
import { RejectDropOffForm } from "./RejectDropOffForm";

const STATES = ["open", "closed"] as const;

export function ReturnsInboxScreen() {
  const { t } = useTranslation();
  const [state, setState] = useState<Schema<"DropOffState">>("open");
  const [search, setSearch] = useState("");
  const dropOffsQuery = useDropOffsQuery(state, search);
  const shop = useStaffShopQuery().data;
  const receiveSheet = useSheetSubject<DropOff>();
  const rejectSheet = useSheetSubject<DropOff>();
  const emptyKey = search ? "noMatch" : state;
  return (
    <Screen isTab title={t("common.tabs.returns")}>
      <View className="gap-3 px-4 pb-3">
        {shop?.shopEnabled === false && (
          <Banner tone="warning" message={t("staffReturns.shopNotEnabled")} />
        )}
        <SearchInput placeholder={t("staffReturns.search")} onSearch={setSearch} />
        <SegmentedControl<typeof state>
          value={state}
          onChange={setState}
          options={STATES.map((value) => ({ value, label: t(`staffReturns.state.${value}`) }))}
        />
      </View>
      <QueryList
        query={dropOffsQuery}
        getKey={(dropOff) => dropOff.id}
        renderItem={(dropOff) => (
          <DropOffCard
            dropOff={dropOff}
            onReceive={() => receiveSheet.open(dropOff)}
            onReject={() => rejectSheet.open(dropOff)}
          />
        )}
        empty={
          <IllustratedMessage
            illustration={search ? "magnifier" : "supplyPack"}
            title={t(`staffReturns.empty.${emptyKey}.title`)}
            message={t(`staffReturns.empty.${emptyKey}.message`)}
          />
        }
      />
      <SubjectSheet
        title={t("staffReturns.receive.title", { number: receiveSheet.subject?.number })}
        sheet={receiveSheet}
      >
        {(dropOff) => <ReceiveDropOffForm dropOff={dropOff} onSaved={receiveSheet.close} />}
      </SubjectSheet>
      <SubjectSheet
        title={t("staffReturns.reject.title", { number: rejectSheet.subject?.number })}
        sheet={rejectSheet}
      >
        {(dropOff) => <RejectDropOffForm dropOff={dropOff} onSaved={rejectSheet.close} />}
      </SubjectSheet>
    </Screen>
  );
}
