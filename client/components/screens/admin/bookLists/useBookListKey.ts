import { useLocalSearchParams } from "expo-router";

import type { Schema } from "@/api/types";

/** The list that the route's parameters name. */
export function useBookListKey(): Schema<"BookListKey"> {
  const { schoolId, schoolYear, yearGroup } = useLocalSearchParams<{
    schoolId: string;
    schoolYear: string;
    yearGroup: string;
  }>();
  return { schoolId, schoolYear: Number(schoolYear), yearGroup };
}
