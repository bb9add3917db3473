import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/Card";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { QueryList } from "@/components/ui/QueryList";
import { Screen } from "@/components/ui/Screen";
import { SearchInput } from "@/components/ui/SearchInput";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useAdminReturnsQuery } from "@/hooks/adminOrders";

import { ListControls } from "../common/ListControls";
import { NoMatches } from "../common/NoMatches";
import { ReturnSummary } from "./ReturnSummary";

const STATES = ["open", "closed"] as const;

export function AdminReturnsScreen() {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const [state, setState] = useState<(typeof STATES)[number]>("open");
  const returnsQuery = useAdminReturnsQuery(search, state === "closed");
  return (
    <Screen title={t("common.tabs.returns")}>
      <ListControls>
        <SearchInput placeholder={t("adminReturns.search")} onSearch={setSearch} />
        <SegmentedControl<typeof state>
          options={STATES.map((value) => ({
            value,
            label: t(`adminReturns.${value}.label`),
          }))}
          value={state}
          onChange={setState}
        />
      </ListControls>
      <QueryList
        query={returnsQuery}
        getKey={(request) => request.id}
        renderItem={(request) => (
          <Card onPress={() => router.push(`/admin/orders/${request.orderId}`)}>
            <ReturnSummary request={request} />
          </Card>
        )}
        empty={
          search ? (
            <NoMatches />
          ) : (
            <IllustratedMessage
              illustration="polo"
              title={t(`adminReturns.${state}.empty`)}
              message={t("adminReturns.emptyMessage")}
            />
          )
        }
      />
    </Screen>
  );
}
