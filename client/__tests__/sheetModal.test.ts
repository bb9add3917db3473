import { act, renderHook } from "@testing-library/react-native";

import { useSheetModal } from "@/components/ui/useSheetModal";

function renderSheetModal() {
  const modal = { present: jest.fn(), dismiss: jest.fn() };
  const onClose = jest.fn();
  const { result, rerender } = renderHook((isOpen) => useSheetModal(isOpen, onClose), {
    initialProps: false,
  });
  result.current.ref.current = modal;
  return {
    modal,
    onClose,
    setIsOpen: rerender,
    reportAppearance: () => act(() => result.current.onAnimate(-1, 0)),
    reportDismissal: () => act(() => result.current.onDismiss()),
  };
}

test("a sheet that is closed before it appears is dismissed only after it appears", () => {
  const { modal, setIsOpen, reportAppearance } = renderSheetModal();
  setIsOpen(true);
  setIsOpen(false);
  expect(modal.dismiss).not.toHaveBeenCalled();

  reportAppearance();

  expect(modal.dismiss).toHaveBeenCalledTimes(1);
});

test("a sheet that is reopened while it closes is presented again afterwards", () => {
  const { modal, onClose, setIsOpen, reportAppearance, reportDismissal } = renderSheetModal();
  setIsOpen(true);
  reportAppearance();
  setIsOpen(false);
  setIsOpen(true);
  expect(modal.present).toHaveBeenCalledTimes(1);

  reportDismissal();

  expect(modal.present).toHaveBeenCalledTimes(2);
  expect(onClose).not.toHaveBeenCalled();
});

test("a sheet that a gesture dismissed reports it and is not dismissed twice", () => {
  const { modal, onClose, setIsOpen, reportAppearance, reportDismissal } = renderSheetModal();
  setIsOpen(true);
  reportAppearance();

  reportDismissal();
  setIsOpen(false);

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(modal.dismiss).not.toHaveBeenCalled();
});
