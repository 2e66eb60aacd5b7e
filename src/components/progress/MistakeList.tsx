import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { SPACE } from "../../constants/theme";
import { MISTAKES, type MistakeId } from "../../domain/algebra/mistakes/catalog";
import { MathText } from "../math/MathText";
import { Button } from "../ui/Button";
import { ListRow } from "../ui/ListRow";
import { ExpandableList } from "./ExpandableList";

interface Props {
  readonly mistakes: readonly { readonly id: MistakeId; readonly count: number }[];
  readonly onPractice: (mistakeId: MistakeId) => void;
}

export function MistakeList({ mistakes, onPractice }: Props): ReactElement {
  return (
    <ExpandableList
      items={mistakes}
      noun="mistakes"
      renderRow={({ id, count }, index) => (
        <ListRow
          key={id}
          title={MISTAKES[id].title}
          subtitle={`${count} times in the last 4 weeks`}
          divider={index > 0}
        >
          <MathText markup={MISTAKES[id].advice} variant="body" />
          <Button
            compact
            variant="tinted"
            icon="crosshair"
            label="Practice this"
            aria-label={`Practice this: ${MISTAKES[id].title}`}
            onPress={() => onPractice(id)}
            style={styles.action}
          />
        </ListRow>
      )}
    />
  );
}

const styles = StyleSheet.create({ action: { marginTop: SPACE.sm } });
