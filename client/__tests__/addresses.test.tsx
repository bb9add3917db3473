import { describeQueryStates } from "@/test/queryStates";

describeQueryStates("Addresses", {
  url: "/addresses",
  route: "GET /me/addresses",
  emptyText: "No addresses yet",
});
describeQueryStates("Edit address", { url: "/addresses/address-1", route: "GET /me/addresses" });
