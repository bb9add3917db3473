import { Fragment, useState, type ReactNode } from "react";

import { Sheet } from "./Sheet";

/** The record that a sheet is about. It is kept after closing, so the sheet has content as it slides away. */
export function useSheetSubject<Subject>() {
  const [subject, setSubject] = useState<Subject>();
  const [isOpen, setIsOpen] = useState(false);
  const [openCount, setOpenCount] = useState(0);
  function open(nextSubject: Subject) {
    setSubject(nextSubject);
    setIsOpen(true);
    setOpenCount((count) => count + 1);
  }
  return { subject, isOpen, openCount, open, close: () => setIsOpen(false) };
}

type SubjectSheetProps<Subject> = {
  title: string;
  sheet: ReturnType<typeof useSheetSubject<Subject>>;
  children(subject: Subject): ReactNode;
};

/** A sheet about one record. Each `open` remounts its content, so no form state or idempotency key carries over. */
export function SubjectSheet<Subject>({ title, sheet, children }: SubjectSheetProps<Subject>) {
  const { subject, isOpen, openCount, close } = sheet;
  return (
    <Sheet title={title} isOpen={isOpen} onClose={close}>
      {subject !== undefined && <Fragment key={openCount}>{children(subject)}</Fragment>}
    </Sheet>
  );
}
