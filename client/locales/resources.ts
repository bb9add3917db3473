import { account } from "./account";
import { addresses } from "./addresses";
import { auth } from "./auth";
import { bookList } from "./bookList";
import { cart } from "./cart";
import { checkout } from "./checkout";
import { common } from "./common";
import { home } from "./home";
import { licences } from "./licences";
import { orders } from "./orders";

const features = {
  account,
  addresses,
  auth,
  bookList,
  cart,
  checkout,
  common,
  home,
  licences,
  orders,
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
