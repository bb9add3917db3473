import { t } from "i18next";

import { selectItems, useApiMutation, useApiQuery } from "@/api/queryHooks";
import type { Schema } from "@/api/types";
import { showSnackbar } from "@/stores/snackbar";

import { useCart } from "./cart";

export function useAddressesQuery() {
  return useApiQuery("/me/addresses", {}, { select: selectItems });
}

export function useCreateAddressMutation() {
  return useApiMutation({
    send: (api, body: Schema<"Address">) => api.sendRequest("post", "/me/addresses", { body }),
    invalidates: ["/me/addresses"],
    isErrorShownInline: true,
  });
}

export function useUpdateAddressMutation(id: string) {
  return useApiMutation({
    send: (api, body: Schema<"Address">) =>
      api.sendRequest("put", "/me/addresses/{id}", { path: { id }, body }),
    invalidates: ["/me/addresses"],
    isErrorShownInline: true,
  });
}

export function useDeleteAddressMutation(id: string) {
  return useApiMutation({
    send: (api) => api.sendRequest("delete", "/me/addresses/{id}", { path: { id } }),
    invalidates: ["/me/addresses"],
    // Declared here because the address's card may have unmounted by then.
    onSuccess: () => showSnackbar({ message: t("addresses.deleted") }),
  });
}

export function useDefaultAddressMutation(id: string) {
  return useApiMutation({
    send: (api) => api.sendRequest("put", "/me/addresses/{id}/default", { path: { id } }),
    invalidates: ["/me/addresses"],
  });
}

/** The address chosen for the cart, or else the default, which the server lists first. */
export function useDeliveryAddress() {
  const addresses = useAddressesQuery().data;
  const chosenId = useCart((cart) => cart.addressId);
  return addresses?.find((address) => address.id === chosenId) ?? addresses?.[0];
}
