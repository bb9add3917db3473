import { formatList, getFirstName } from "./format";

/** "Marc and Nora": the pupils whom an order's lines are for. */
export function formatPupilNames(lines: { pupilName: string }[]) {
  return formatList([...new Set(lines.map((line) => getFirstName(line.pupilName)))]);
}
