import { account } from "./account";
import { activities } from "./activities";
import { addresses } from "./addresses";
import { adminActivities } from "./adminActivities";
import { adminCatalogue } from "./adminCatalogue";
import { adminOrders } from "./adminOrders";
import { adminPayments } from "./adminPayments";
import { adminPeople } from "./adminPeople";
import { adminProblems } from "./adminProblems";
import { adminReturns } from "./adminReturns";
import { adminSettings } from "./adminSettings";
import { auth } from "./auth";
import { bookList } from "./bookList";
import { cart } from "./cart";
import { checkout } from "./checkout";
import { common } from "./common";
import { counterSale } from "./counterSale";
import { home } from "./home";
import { imports } from "./imports";
import { licences } from "./licences";
import { notifications } from "./notifications";
import { orders } from "./orders";
import { overview } from "./overview";
import { returns } from "./returns";
import { rollover } from "./rollover";
import { shop } from "./shop";
import { staffReturns } from "./staffReturns";
import { stock } from "./stock";

const features = {
  account,
  activities,
  addresses,
  adminActivities,
  adminCatalogue,
  adminOrders,
  adminPayments,
  adminPeople,
  adminProblems,
  adminReturns,
  adminSettings,
  auth,
  bookList,
  cart,
  checkout,
  common,
  counterSale,
  home,
  imports,
  licences,
  notifications,
  orders,
  overview,
  returns,
  rollover,
  shop,
  staffReturns,
  stock,
};

export type Language = "en" | "es";

export type Messages = { [Feature in keyof typeof features]: (typeof features)[Feature]["en"] };

function collectMessages(language: Language) {
  return Object.fromEntries(
    Object.entries(features).map(([feature, messages]) => [feature, messages[language]]),
  );
}

export const resources = {
  en: { translation: collectMessages("en") },
  es: { translation: collectMessages("es") },
};
