import { sum } from "es-toolkit";
import type { ReactElement } from "react";
import { ScrollView, View, type Role } from "react-native";
import { RADIUS, SPACE } from "../../constants/theme";
import { describeTableRow } from "../../domain/figures/describe";
import { getColumnWidths } from "../../domain/figures/table";
import type { TableFigure } from "../../domain/models/figure";
import { readMarkup, type Markup } from "../../domain/typeset/markup";
import { speakMarkup } from "../../domain/typeset/speech";
import { Paragraph } from "../math/Paragraph";
import { useWidth } from "../math/useWidth";
import { AppText } from "../ui/AppText";
import { themedStyles, useTheme } from "../ui/theme";

const BORDER_WIDTH = 1;
/** From this many columns, cells use the smaller text style. */
const COMPACT_COLUMN_COUNT = 4;

function getCellRole({ rowHeads }: TableFigure, cell: Markup, row: number, column: number): Role {
  if (cell === "") return "cell";
  if (row === 0) return "columnheader";
  return rowHeads && column === 0 ? "rowheader" : "cell";
}

/** A table that scrolls sideways only where its words and formulas cannot fit. */
export function TableView({ table }: { readonly table: TableFigure }): ReactElement {
  const styles = useStyles();
  const [outerWidth, onLayout] = useWidth();
  const variant = table.head.length >= COMPACT_COLUMN_COUNT ? "caption" : "body";
  const { fontSize } = useTheme().type[variant];
  const width = outerWidth - 2 * BORDER_WIDTH;
  const columnWidths = getColumnWidths(table, {
    width,
    fontSize,
    padding: 2 * SPACE.xs + BORDER_WIDTH,
  });
  const overflows = sum(columnWidths) > width + 1;

  const grid = (
    <ScrollView
      horizontal
      persistentScrollbar
      scrollEnabled={overflows}
      tabIndex={overflows ? 0 : -1}
      onLayout={onLayout}
      style={styles.scroller}
    >
      <View role="table" style={styles.table}>
        {[table.head, ...table.rows].map((cells, row) => (
          // VoiceOver and TalkBack have no table navigation here, so a row repeats the headings.
          <View
            key={row}
            accessible
            role="row"
            aria-label={speakMarkup(
              row === 0 ? `Table headings: ${cells.join("; ")}` : describeTableRow(table, cells),
            )}
            style={[styles.row, row === 0 ? styles.heading : styles.bodyRow]}
          >
            {cells.map((cell, column) => (
              <View
                key={column}
                role={getCellRole(table, cell, row, column)}
                style={[
                  styles.cell,
                  { width: columnWidths[column] },
                  column > 0 ? styles.laterCell : table.rowHeads && styles.heading,
                ]}
              >
                <Paragraph
                  spans={readMarkup(cell)
                    .flat()
                    .map((span) => (row === 0 ? { ...span, bold: true } : span))}
                  variant={variant}
                  center
                />
              </View>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
  return (
    <View style={styles.container}>
      {overflows && (
        <AppText aria-hidden variant="caption" color="muted">
          Swipe to see it all
        </AppText>
      )}
      {grid}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  container: { alignSelf: "stretch", gap: SPACE.xs },
  scroller: { flexGrow: 0 },
  table: {
    overflow: "hidden",
    borderWidth: BORDER_WIDTH,
    borderColor: colors.outline,
    borderRadius: RADIUS.input,
  },
  row: { flexDirection: "row" },
  bodyRow: { borderTopWidth: BORDER_WIDTH, borderColor: colors.line },
  heading: { backgroundColor: colors.sunken },
  cell: { justifyContent: "center", paddingHorizontal: SPACE.xs, paddingVertical: 6 },
  laterCell: { borderLeftWidth: BORDER_WIDTH, borderColor: colors.line },
}));
