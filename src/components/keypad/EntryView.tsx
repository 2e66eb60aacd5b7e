import { clamp } from "es-toolkit";
import { useEffect, useRef, type ReactElement } from "react";
import { Pressable, ScrollView, View, type GestureResponderEvent } from "react-native";
import { SPACE } from "../../constants/theme";
import { stopOf, wholeRow, type Cursor } from "../../domain/entry/cursor";
import { nearestStop } from "../../domain/entry/nearest-stop";
import { typesetEntry } from "../../domain/typeset/typeset";
import { MathDrawing } from "../math/MathDrawing";
import { useWidth } from "../math/useWidth";
import { AppText } from "../ui/AppText";
import { themedStyles, useTheme } from "../ui/theme";

const SIZE = 24;
const LARGEST_SIZE = 36;
/** A long entry shrinks down to this ratio to stay wholly visible, and only then scrolls. */
const MIN_SHRINK_RATIO = 0.7;
/** A tower of fractions shrinks to this height, so that it cannot push the keypad away. */
const TALLEST = 100;
/** How much of a long entry stays in view to the right of the cursor. */
const LOOK_AHEAD = 56;

interface Props {
  readonly cursor: Cursor;
  readonly placeholder?: string;
  readonly disabled: boolean;
  readonly onPlace: (stop: number) => void;
  readonly onLongPress: () => void;
}

/** The typeset entry and its cursor, which it keeps in view. */
export function EntryView({
  cursor,
  placeholder,
  disabled,
  onPlace,
  onLongPress,
}: Props): ReactElement {
  const styles = useStyles();
  const { fontScale } = useTheme();
  const [width, onLayout] = useWidth();
  const scroller = useRef<ScrollView>(null);
  const sheet = useRef<View>(null);

  const row = wholeRow(cursor);
  const drawing = typesetEntry(row);
  const fullSize = Math.min(SIZE * fontScale, LARGEST_SIZE);
  const size = Math.min(
    clamp((width - 2 * SPACE.md) / drawing.width, MIN_SHRINK_RATIO * fullSize, fullSize),
    TALLEST / (drawing.ascent + drawing.descent),
  );
  const caret = drawing.stops[stopOf(cursor)];
  const scrollX = Math.max(0, (caret?.x ?? 0) * size + LOOK_AHEAD - width);
  const overflows = drawing.width * size + 2 * SPACE.md > width + 1;

  useEffect(() => {
    scroller.current?.scrollTo({ x: scrollX, animated: false });
  }, [scrollX]);

  const place = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void =>
    sheet.current?.measure((_x, _y, _width, _height, left, top) =>
      onPlace(
        nearestStop(drawing.stops, (pageX - left) / size, (pageY - top) / size - drawing.ascent),
      ),
    );

  return (
    <ScrollView
      ref={scroller}
      horizontal
      tabIndex={overflows ? 0 : -1}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      onLayout={onLayout}
      contentContainerStyle={styles.content}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={place}
        onLongPress={onLongPress}
        style={styles.line}
      >
        <View ref={sheet} collapsable={false}>
          <MathDrawing drawing={drawing} size={size} />
          {caret && !disabled && (
            <View
              style={[
                styles.caret,
                {
                  left: caret.x * size,
                  top: (caret.y + drawing.ascent) * size,
                  height: caret.height * size,
                },
              ]}
            />
          )}
        </View>
        {row.length === 0 && (
          <AppText aria-hidden color="muted" numberOfLines={1} style={styles.placeholder}>
            {placeholder}
          </AppText>
        )}
      </Pressable>
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  content: { flexGrow: 1 },
  line: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    minHeight: 52,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  caret: {
    position: "absolute",
    width: 2,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.accent,
  },
  placeholder: { position: "absolute", left: SPACE.gutter, right: 0 },
}));
