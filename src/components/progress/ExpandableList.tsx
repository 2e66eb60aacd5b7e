import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { themedStyles } from "../ui/theme";

interface Props<T> {
  readonly items: readonly T[];
  /** What the items are, in the plural. */
  readonly noun: string;
  /** Keeps an item in view although it is not among the first few. */
  readonly isPinned?: (item: T) => boolean;
  readonly renderRow: (item: T, index: number) => ReactElement;
}

const COLLAPSED_ROW_COUNT = 3;

/** A card of rows that shows the first few until it is asked for all. */
export function ExpandableList<T>({ items, noun, isPinned, renderRow }: Props<T>): ReactElement {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const collapsedItems = items.filter(
    (item, index) => index < COLLAPSED_ROW_COUNT || isPinned?.(item),
  );
  return (
    <Card flush>
      {(open ? items : collapsedItems).map(renderRow)}
      {collapsedItems.length < items.length && (
        <View style={styles.toggle}>
          <Button
            variant="text"
            aria-expanded={open}
            icon={open ? "chevron-up" : "chevron-down"}
            label={open ? `Show fewer ${noun}` : `Show all ${items.length} ${noun}`}
            onPress={() => setOpen(!open)}
          />
        </View>
      )}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  toggle: { padding: 2, borderTopWidth: 1, borderColor: colors.line },
}));
