import { useRef, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, View, type LayoutRectangle } from "react-native";
import { SPACE } from "../../constants/theme";
import type { WorkReport } from "../../domain/algebra/work/report";
import { AppText } from "../ui/AppText";
import { Banner } from "../ui/Banner";
import { LineDock } from "./LineDock";
import { ProblemCard } from "./ProblemCard";
import { useWorkEditor, type WorkEditorOptions } from "./useWorkEditor";
import { WorkLine } from "./WorkLine";

interface Props extends WorkEditorOptions {
  readonly onEditProblem?: () => void;
  /** Rendered under the lines. */
  readonly renderActions?: (report: WorkReport) => ReactNode;
}

/** A problem, its checked lines and the field for the next one. Fills its parent and scrolls itself. */
export function WorkPanel({ onEditProblem, renderActions, ...options }: Props): ReactElement {
  const editor = useWorkEditor(options);
  const { report, activeIndex } = editor;
  const [problem, ...lines] = report.lines;
  const scrollRef = useRef<ScrollView>(null);
  const viewportHeight = useRef(0);
  const lineLayouts = useRef<LayoutRectangle[]>([]);

  /** Keeps the line being edited, or the last line, directly above the field. */
  const revealActiveLine = (): void => {
    if (report.isFinished && activeIndex === lines.length) {
      return scrollRef.current?.scrollToEnd({ animated: false });
    }
    const { y = 0, height = 0 } =
      lineLayouts.current[Math.min(activeIndex, lines.length - 1)] ?? {};
    const offset = Math.min(y, y + height + SPACE.sm - viewportHeight.current);
    scrollRef.current?.scrollTo({ y: Math.max(0, offset), animated: false });
  };

  return (
    <View style={styles.fill}>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        style={styles.fill}
        contentContainerStyle={styles.content}
        onContentSizeChange={revealActiveLine}
        onLayout={({ nativeEvent }) => {
          viewportHeight.current = nativeEvent.layout.height;
          revealActiveLine();
        }}
      >
        {problem && <ProblemCard problem={problem} onEdit={onEditProblem} />}
        {lines.map((line, index) => (
          <View
            key={index}
            style={index === 0 && styles.firstLine}
            onLayout={({ nativeEvent }) => {
              lineLayouts.current[index] = nativeEvent.layout;
              revealActiveLine();
            }}
          >
            <WorkLine
              {...line}
              lineNumber={index + 1}
              isEditing={index === activeIndex}
              onEdit={() => editor.toggleSelection(index)}
            />
          </View>
        ))}
        <View style={styles.footer}>
          {lines.length === 0 && (
            <AppText color="muted" center>
              Enter your work one line at a time, or paste it all. Any correct method is fine.
            </AppText>
          )}
          {report.isFinished && (
            <Banner tone="accent" title="Finished" message="Every line is right." />
          )}
          {renderActions?.(report)}
        </View>
      </ScrollView>
      <LineDock editor={editor} isEditing={activeIndex < lines.length} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, outlineOffset: -2 },
  content: { padding: SPACE.md },
  firstLine: { marginTop: SPACE.sm },
  footer: { gap: SPACE.sm, marginTop: SPACE.md },
});
