import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CartButton } from "@/components/navigation/CartButton";
import { PupilChips } from "@/components/selectors/PupilChips";
import { IconButton } from "@/components/ui/IconButton";
import { IllustratedMessage } from "@/components/ui/IllustratedMessage";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { SearchInput } from "@/components/ui/SearchInput";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { usePupilsQuery } from "@/hooks/pupils";

import { ProductGrid, ProductGridSkeleton } from "./ProductGrid";

const AREAS = ["book", "supply", "uniform"] as const;

export function ShopScreen() {
  const { t } = useTranslation();
  // The area and the pupil are route parameters, so that other screens can link to them.
  const params = useLocalSearchParams<{ area?: string; pupilId?: string }>();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [search, setSearch] = useState("");
  const pupilsQuery = usePupilsQuery();
  const pupils = pupilsQuery.data ?? [];
  const pupil = pupils.find(({ id }) => id === params.pupilId) ?? pupils[0];
  const area = AREAS.find((option) => option === params.area) ?? "book";

  if (!pupil) {
    return (
      <Screen isTab title={t("common.tabs.shop")}>
        <QueryView query={pupilsQuery} skeleton={<ProductGridSkeleton />}>
          {() => (
            <ScrollBody>
              <IllustratedMessage
                illustration="backpack"
                title={t("shop.noPupils.title")}
                message={t("shop.noPupils.message")}
                action={{ label: t("shop.noPupils.action"), onPress: () => router.navigate("/") }}
              />
            </ScrollBody>
          )}
        </QueryView>
      </Screen>
    );
  }

  function toggleSearch() {
    setIsSearchOpen(!isSearchOpen);
    setSearch("");
  }

  const actions = (
    <>
      <IconButton
        icon={isSearchOpen ? "close" : "search-outline"}
        accessibilityLabel={t(isSearchOpen ? "shop.closeSearch" : "shop.openSearch")}
        onPress={toggleSearch}
      />
      <CartButton />
    </>
  );
  return (
    <Screen isTab title={t("common.tabs.shop")} actions={actions}>
      <View className="gap-3 px-4 pb-3">
        {isSearchOpen ? (
          <SearchInput autoFocus placeholder={t("shop.searchPlaceholder")} onSearch={setSearch} />
        ) : (
          <SegmentedControl
            options={AREAS.map((value) => ({ value, label: t(`shop.areas.${value}`) }))}
            value={area}
            onChange={(nextArea) => router.setParams({ area: nextArea })}
          />
        )}
        <PupilChips
          pupils={pupils}
          selectedId={pupil.id}
          onSelect={(pupilId) => router.setParams({ pupilId })}
        />
      </View>
      {/* The key returns the list to its top when the filter changes. */}
      <ProductGrid
        key={`${pupil.id}/${area}/${search}`}
        pupil={pupil}
        area={area}
        search={isSearchOpen ? search : ""}
      />
    </Screen>
  );
}
