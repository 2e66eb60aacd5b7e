import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { themedStyles } from "../ui/theme";

interface Props<T> {
  readonly items: readonly T[];
  /** The plural noun for the toggle label. */
  readonly noun: string;
  readonly collapsedCount?: number;
  /** Items that stay visible while collapsed, whatever their index. */
  readonly isPinned?: (item: T) => boolean;
  readonly renderRow: (item: T, index: number) => ReactElement;
}

/** A card that shows its first `collapsedCount` rows until it is expanded. */
export function ExpandableList<T>({
  items,
  noun,
  collapsedCount = 2,
  isPinned,
  renderRow,
}: Props<T>): ReactElement {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const collapsedItems = items.filter((item, index) => index < collapsedCount || isPinned?.(item));
  return (
    <Card flush>
      {(isExpanded ? items : collapsedItems).map(renderRow)}
      {collapsedItems.length < items.length && (
        <View style={styles.toggle}>
          <Button
            variant="text"
            aria-expanded={isExpanded}
            icon={isExpanded ? "chevron-up" : "chevron-down"}
            label={isExpanded ? `Show fewer ${noun}` : `Show all ${items.length} ${noun}`}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
      )}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  toggle: { padding: 2, borderTopWidth: 1, borderColor: colors.line },
}));
