import { describeQueryStates } from "@/test/queryStates";

describeQueryStates("Addresses", {
  url: "/addresses",
  route: "GET /me/addresses",
  emptyText: "No addresses yet",
});
