import type { ReactElement } from "react";
import { MathText } from "../../components/math/MathText";
import { AppText } from "../../components/ui/AppText";
import { Card } from "../../components/ui/Card";
import { DetailHeader } from "../../components/ui/DetailHeader";
import { EmptyState } from "../../components/ui/EmptyState";
import { Loading } from "../../components/ui/Loading";
import { Screen } from "../../components/ui/Screen";
import { dayOf } from "../../domain/learning/days";
import { formatShortDate } from "../../domain/learning/wording";
import { listExchanges, type TutorThread } from "../../domain/models/tutor";
import { formatCount } from "../../domain/words";
import { useThreads } from "../../hooks/tutor/use-threads";
import type { ScreenProps } from "../navigation/routes";

function ThreadCard({
  thread,
  onOpen,
}: {
  readonly thread: TutorThread;
  readonly onOpen: () => void;
}): ReactElement | null {
  const exchanges = listExchanges(thread);
  const [first] = exchanges;
  if (!first) return null;
  return (
    <Card onPress={onOpen}>
      <AppText variant="label" color="muted">
        {formatShortDate(dayOf(first.at))} · {formatCount(exchanges.length, "ask")}
      </AppText>
      <MathText markup={first.reply.understood} align="left" />
    </Card>
  );
}

export default function TutorHistory({ navigation }: ScreenProps<"TutorHistory">): ReactElement {
  const threads = useThreads();
  return (
    <Screen header={<DetailHeader label="Tutor" title="Past help" />}>
      {!threads && <Loading />}
      {threads?.length === 0 && (
        <EmptyState
          icon="clock"
          title="Nothing here yet"
          message="The tutor's replies are kept here. You can reread them for free, even offline."
          action={{
            label: "Ask the tutor",
            onPress: () => navigation.popTo("Tutor", undefined, { merge: true }),
          }}
        />
      )}
      {threads?.map((thread) => (
        <ThreadCard
          key={thread.id}
          thread={thread}
          onOpen={() => navigation.push("Tutor", { threadId: thread.id })}
        />
      ))}
    </Screen>
  );
}
