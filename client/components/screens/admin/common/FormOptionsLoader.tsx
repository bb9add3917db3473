import type { PropsWithChildren } from "react";

import { useSchoolsQuery, useYearGroupsQuery } from "@/hooks/schools";

import { PendingScreen } from "./PendingScreen";

/** Shows a form screen once the schools and year groups that its selects offer have loaded. */
export function FormOptionsLoader({ title, children }: PropsWithChildren<{ title: string }>) {
  const queries = [useSchoolsQuery(), useYearGroupsQuery()];
  const pendingQuery = queries.find(({ data }) => data === undefined);
  return pendingQuery ? <PendingScreen title={title} query={pendingQuery} /> : children;
}
