import { useState } from "react";
import { Keyboard } from "react-native";

/** The record that a sheet is about. It is kept after closing, so the sheet has content as it slides away. */
export function useSheetSubject<Subject>() {
  const [subject, setSubject] = useState<Subject>();
  const [isOpen, setIsOpen] = useState(false);
  function open(nextSubject: Subject) {
    Keyboard.dismiss();
    setSubject(nextSubject);
    setIsOpen(true);
  }
  return { subject, isOpen, open, close: () => setIsOpen(false) };
}
