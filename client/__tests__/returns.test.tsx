import { screen } from "expo-router/testing-library";

import { enqueueLicenceView } from "@/stores/licenceViews";
import { createParentApi, PARENT } from "@/test/fixtures";
import {
  buildOrder,
  buildOrderLine,
  buildReturnOptions,
  buildReturnRequest,
} from "@/test/orderFixtures";
import { describeQueryStates } from "@/test/queryStates";
import { pressControl, renderApp, setOnline } from "@/test/renderApp";

const FORM_URL = "/returns/new?orderId=order-1&lineId=line-1";

describeQueryStates("Return request", { url: FORM_URL, route: "GET /orders/order-1" });
describeQueryStates("Return detail", { url: "/returns/return-1", route: "GET /returns/return-1" });

function renderForm(returnOptions = {}, api = createParentApi()) {
  const line = buildOrderLine({
    name: "Polo",
    area: "uniform",
    variant: "8",
    lineStatus: "delivered",
    returnOptions: buildReturnOptions({ variants: ["8", "10"], ...returnOptions }),
  });
  api.respond("GET /orders/order-1", buildOrder({ lines: [line] }));
  api.respond("POST /returns", buildReturnRequest());
  api.respond("GET /returns/return-1", buildReturnRequest());
  renderApp(FORM_URL, { api });
  return api;
}

function renderRequest(overrides = {}) {
  const api = createParentApi();
  api.respond("GET /returns/return-1", buildReturnRequest(overrides));
  renderApp("/returns/return-1", { api });
  return api;
}

async function fillForm(methodName = "School shop drop-off") {
  await pressControl(/^Reason/);
  await pressControl("Too small", "radio");
  await pressControl(methodName, "radio");
}

test("an exchange sends its quantity, size and reason", async () => {
  const api = renderForm({ returnableQty: 3 });

  await pressControl("One more: Polo");
  await pressControl("Exchange", "tab");
  await pressControl("Size 10", "radio");
  await fillForm();
  await pressControl("Request exchange");

  expect(api.listRequests("POST /returns")[0].body).toEqual({
    orderLineId: "line-1",
    qty: 2,
    kind: "exchange",
    newVariant: "10",
    reason: "Too small",
    method: "shop",
  });
});

test("a sent request shows what to do next", async () => {
  renderForm();

  await fillForm();
  await pressControl("Request return");

  expect(await screen.findByText("Take it to the school shop")).toBeOnTheScreen();
});

test("a missing reason and a missing pickup address are reported together", async () => {
  const api = renderForm();

  await pressControl("Home pickup", "radio");
  await pressControl("Request return");

  expect(screen.getByText("Choose a reason.")).toBeOnTheScreen();
  expect(screen.getByText("We need an address to collect it.")).toBeOnTheScreen();
  expect(api.listRequests("POST /returns")).toHaveLength(0);
});

test("no request is sent while a licence view is still queued", async () => {
  const api = createParentApi();
  api.fail("POST /licences/licence-1/view");
  enqueueLicenceView({ accountId: PARENT.id, licenceId: "licence-1" });
  renderForm({}, api);

  await fillForm();
  await pressControl("Request return");

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  expect(api.listRequests("POST /returns")).toHaveLength(0);
});

test("a request needs a connection", async () => {
  renderForm();
  await fillForm();
  await setOnline(false);

  await pressControl("Request return");

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
});

test("a line that cannot be returned says why", async () => {
  renderForm({ canReturn: false, returnDisabledReason: "Returns closed on 6 August." });

  expect(await screen.findByText("Returns closed on 6 August.")).toBeOnTheScreen();
});

test("an approved parcel shows the supplier's return address", async () => {
  renderRequest({
    method: "parcel",
    handler: "supplier",
    status: "approved",
    supplierReturnAddress: "Calle de la Industria 48",
  });

  expect(await screen.findByText("Calle de la Industria 48")).toBeOnTheScreen();
});

test("a request is withdrawn only after confirmation", async () => {
  const api = renderRequest();
  api.respond("POST /returns/return-1/withdrawal");

  await pressControl("Withdraw request");
  expect(api.listRequests("POST /returns/return-1/withdrawal")).toHaveLength(0);
  await pressControl("Withdraw");

  expect(api.listRequests("POST /returns/return-1/withdrawal")).toHaveLength(1);
});
