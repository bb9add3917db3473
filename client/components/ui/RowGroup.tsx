import { Children, isValidElement } from "react";
import { View, type ViewProps } from "react-native";

/** Joins its children into one card, with a hairline between them. */
export function RowGroup({ children, ...props }: ViewProps) {
  return (
    <View className="overflow-hidden rounded-2xl border border-border bg-surface" {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} className={index > 0 ? "border-t border-border" : ""}>
            {row}
          </View>
        ))}
    </View>
  );
}
