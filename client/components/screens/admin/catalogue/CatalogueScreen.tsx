import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";

import { ListControls } from "../common/ListControls";
import { BookListsSection } from "./BookListsSection";
import { LicencePoolsSection } from "./LicencePoolsSection";
import { ProductsSection } from "./ProductsSection";

const SECTIONS = ["products", "bookLists", "licences"] as const;

type Section = (typeof SECTIONS)[number];

export function CatalogueScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ section?: string }>();
  const section = SECTIONS.find((name) => name === params.section) ?? "products";
  return (
    <Screen
      isTab
      title={t("common.tabs.catalogue")}
      actions={
        <IconButton
          icon="add"
          accessibilityLabel={t("adminCatalogue.product.new")}
          onPress={() => router.push("/admin/products/new")}
        />
      }
    >
      <ListControls>
        <SegmentedControl<Section>
          options={SECTIONS.map((value) => ({
            value,
            label: t(`adminCatalogue.sections.${value}`),
          }))}
          value={section}
          onChange={(value) => router.setParams({ section: value })}
        />
      </ListControls>
      {section === "products" && <ProductsSection />}
      {section === "bookLists" && <BookListsSection />}
      {section === "licences" && <LicencePoolsSection />}
    </Screen>
  );
}
