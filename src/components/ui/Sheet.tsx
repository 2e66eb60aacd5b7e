import { useEffect, type ReactElement, type ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";
import { COLUMN_WIDTH, RADIUS, SPACE } from "../../constants/theme";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Overlay } from "./Overlay";
import { CappedFontScale, themedStyles } from "./theme";

interface Props {
  readonly visible: boolean;
  readonly title: string;
  readonly onClose: () => void;
  /** Takes the full height and leaves scrolling and padding to the content. */
  readonly fill?: boolean;
  readonly children: ReactNode;
}

const SLIDE = { duration: 260, easing: Easing.out(Easing.cubic) };
const CLOSING_DRAG = 100;
const CLOSING_SPEED = 800;

export function Sheet({ visible, ...sheet }: Props): ReactElement | null {
  return visible ? <OpenSheet {...sheet} /> : null;
}

function OpenSheet({ title, onClose, fill, children }: Omit<Props, "visible">): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const drop = useSharedValue(height / 2);
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));

  useEffect(() => {
    drop.set(withTiming(0, SLIDE));
  }, [drop]);

  const drag = Gesture.Pan()
    .activeOffsetY(SPACE.sm)
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      const closing = translationY > CLOSING_DRAG || velocityY > CLOSING_SPEED;
      drop.set(
        closing ? withTiming(height, SLIDE, () => scheduleOnRN(onClose)) : withTiming(0, SLIDE),
      );
    });

  return (
    <Overlay
      label={title}
      onDismiss={onClose}
      style={[styles.overlay, { paddingTop: insets.top + SPACE.lg }]}
    >
      <Animated.View
        style={[styles.sheet, fill && styles.fill, { paddingBottom: insets.bottom }, position]}
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.heading}>
              <CappedFontScale>
                <AppText variant="section" heading={2} style={styles.fill}>
                  {title}
                </AppText>
              </CappedFontScale>
              <IconButton icon="x" label="Close" onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        {fill ? (
          children
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
      </Animated.View>
    </Overlay>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  overlay: { justifyContent: "flex-end" },
  sheet: {
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    backgroundColor: colors.card,
  },
  fill: { flex: 1 },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginTop: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.line,
  },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACE.gutter,
    paddingRight: SPACE.sm,
  },
  content: { gap: SPACE.md, padding: SPACE.gutter, paddingTop: SPACE.xs },
}));
