import { RowsSkeleton, SkeletonBlock } from "@/components/ui/Skeleton";

/** The shape of a record's screen: its summary, then a headed section of rows. */
export function RecordSkeleton() {
  return (
    <>
      <RowsSkeleton count={2} />
      <SkeletonBlock className="mt-2 h-5 w-1/3" />
      <RowsSkeleton count={3} />
    </>
  );
}
