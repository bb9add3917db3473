export function getButton(page, name) {
  return page.getByRole("button", { name });
}

/** Screens below the top one stay in the document, so text is matched among visible elements. */
export function getText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

export async function findPupil(parentApi, firstName) {
  return (await parentApi.listItems("/pupils")).find((pupil) =>
    pupil.fullName.startsWith(firstName),
  );
}

export async function findBook(parentApi, pupil, name) {
  return (await parentApi.listItems(`/pupils/${pupil.id}/book-list`)).find(
    (book) => book.name === name,
  );
}

/** From Home, puts one of Lucía's books in the cart and opens the cart. */
export async function openCartWithBook(page, t, bookName) {
  await getButton(page, "Lucía Ferrer").click();
  await getButton(page, t("common.addItem", { name: bookName })).click();
  await getButton(page, t("cart.buttonLabel", { count: 1 })).click();
}

/** From the cart, pays with the test card whose last digits are given. */
export async function payWithTestCard(page, t, cardDigits = "4242") {
  await getButton(page, t("checkout.start")).click();
  await page.getByRole("radio", { name: cardDigits }).click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: t("checkout.pay", { total: "" }) })
    .click();
}

/** Leaves the app's requests to apiPath unanswered, or answers them with status. */
export function interceptRequests(page, server, apiPath, status?) {
  return page.route(
    (url) => url.origin === server.url && url.pathname === apiPath,
    (route) => status && route.fulfill({ status, headers: { "Access-Control-Allow-Origin": "*" } }),
  );
}
