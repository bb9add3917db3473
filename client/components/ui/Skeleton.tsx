import { View } from "react-native";
import { twMerge } from "tailwind-merge";

import { Card } from "./Card";
import { RowGroup } from "./RowGroup";

/** A grey stand-in for content that is loading; className gives its size. */
export function SkeletonBlock({ className }: { className: string }) {
  return <View className={twMerge("rounded-xl bg-surface-muted", className)} />;
}

function SkeletonSummary() {
  return (
    <View className="flex-row items-center gap-3">
      <SkeletonBlock className="h-12 w-12" />
      <View className="flex-1 gap-2">
        <SkeletonBlock className="h-4 w-1/2" />
        <SkeletonBlock className="h-3 w-2/3" />
      </View>
    </View>
  );
}

export function CardsSkeleton({ count = 3 }: { count?: number }) {
  return Array.from({ length: count }, (_, index) => (
    <Card key={index}>
      <SkeletonSummary />
      <SkeletonBlock className="h-2" />
      <SkeletonBlock className="h-3.5 w-1/3" />
    </Card>
  ));
}

export function RowsSkeleton({ count = 6 }: { count?: number }) {
  return (
    <RowGroup>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} className="p-3.5">
          <SkeletonSummary />
        </View>
      ))}
    </RowGroup>
  );
}

export function FormSkeleton({ inputCount }: { inputCount: number }) {
  return Array.from({ length: inputCount }, (_, index) => (
    <View key={index} className="mt-1 gap-2">
      <SkeletonBlock className="h-3.5 w-1/3" />
      <SkeletonBlock className="h-[50px]" />
    </View>
  ));
}

/** A card with a heading and a Timeline, above a group of rows. */
export function TimelineSkeleton() {
  return (
    <>
      <Card>
        <SkeletonSummary />
        {Array.from({ length: 4 }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3">
            <SkeletonBlock className="h-[22px] w-[22px] rounded-full" />
            <SkeletonBlock className="h-3.5 w-1/3" />
            <SkeletonBlock className="ml-auto h-3 w-1/4" />
          </View>
        ))}
      </Card>
      <RowsSkeleton count={3} />
    </>
  );
}
