import { useRef, useState, type ReactElement } from "react";
import { StyleSheet, type ScrollView } from "react-native";
import Toast from "react-native-toast-message";
import { AttachmentCard } from "../../components/tutor/AttachmentCard";
import { AutoScrollBlock } from "../../components/tutor/AutoScrollBlock";
import { Composer } from "../../components/tutor/Composer";
import { FollowUps } from "../../components/tutor/FollowUps";
import { LessonLink } from "../../components/tutor/LessonLink";
import { PendingReply } from "../../components/tutor/PendingReply";
import { ReplyView } from "../../components/tutor/ReplyView";
import { StudentMessage } from "../../components/tutor/StudentMessage";
import { TutorIntro } from "../../components/tutor/TutorIntro";
import { UnavailableNotice } from "../../components/tutor/UnavailableNotice";
import { Screen } from "../../components/ui/Screen";
import { CappedFontScale } from "../../components/ui/theme";
import { SPACE } from "../../constants/theme";
import { questionById } from "../../content/catalog";
import { buildAttachment } from "../../domain/tutor/attachment";
import { useAsk } from "../../hooks/tutor/use-ask";
import { useConversation } from "../../hooks/tutor/use-conversation";
import { useOnline } from "../../hooks/use-online";
import { useRemaining } from "../../hooks/use-record";
import type { ScreenProps } from "../navigation/routes";
import { AskFailureView } from "./ask-failure";
import { TutorHeader } from "./tutor-header";

export default function Tutor({ navigation, route }: ScreenProps<"Tutor">): ReactElement {
  const { questionId, answer, work, threadId } = route.params ?? {};
  const question = questionId ? questionById(questionId) : undefined;
  // `threadId` is set by the first reply, after which the attachment has been sent.
  const attachment = threadId ? undefined : buildAttachment(question, answer, work);
  const conversation = useConversation(threadId, questionId);
  const { text, setText, isPending, failure, sendQuery } = useAsk(
    questionId ?? work?.split("\n")[0],
  );
  const isOnline = useOnline();
  const { tutorAsks } = useRemaining();
  const scrollRef = useRef<ScrollView>(null);
  // A retry has to work with no asks left, because the lost reply may have used the last one.
  const [lastSentText, setLastSentText] = useState("");
  const [stepNumber, setStepNumber] = useState(1);

  const { exchanges, newestAskId } = conversation;
  const lastExchange = exchanges[exchanges.length - 1];
  const isAvailable = isOnline && tutorAsks > 0;
  const isEmpty =
    conversation.isLoaded && !lastExchange && !attachment && failure?.reason !== "crisis";

  const prompt = lastExchange ? "Follow-up or new problem" : "Type a problem or question";

  const sendText = async (message: string): Promise<void> => {
    setLastSentText(message);
    const result = await sendQuery(
      { ...attachment, text: message, step: stepNumber },
      conversation.threadId,
    );
    if (result.ok) {
      conversation.receiveThread(result.thread);
      setStepNumber(1);
      navigation.setParams({ threadId: result.thread.id });
    } else if (result.failure.reason === "unreachable") {
      Toast.show({ type: "error", text1: "Couldn't reach the tutor" });
    }
  };

  return (
    <Screen
      header={<TutorHeader />}
      scrollRef={scrollRef}
      contentStyle={styles.content}
      footerStyle={styles.footer}
      footer={
        <CappedFontScale>
          {!isAvailable && (
            <UnavailableNotice
              isOnline={isOnline}
              onUpgrade={() => navigation.navigate("Paywall")}
            />
          )}
          <Composer
            text={text}
            placeholder={attachment ? "Add a note (optional)" : prompt}
            disabled={!isAvailable || isPending}
            allowsEmpty={attachment !== undefined}
            onChangeText={setText}
            onSend={() => void sendText(text)}
          />
        </CappedFontScale>
      }
    >
      {isEmpty && <TutorIntro onSelectExample={isAvailable && !text ? setText : undefined} />}
      {exchanges.map((exchange) => (
        <AutoScrollBlock
          key={exchange.askId}
          scrollRef={scrollRef}
          scrollsOnMount={exchange.askId === newestAskId}
        >
          <StudentMessage text={exchange.text} />
          <ReplyView
            reply={exchange.reply}
            isNew={exchange.askId === newestAskId}
            onReveal={exchange === lastExchange ? setStepNumber : undefined}
          />
        </AutoScrollBlock>
      ))}
      {lastExchange && isAvailable && !isPending && (
        <FollowUps
          reply={lastExchange.reply}
          stepNumber={stepNumber}
          costsAnAsk={Number.isFinite(tutorAsks)}
          onSelect={(message) => void sendText(message)}
        />
      )}
      {lastExchange && (
        <LessonLink
          skillId={lastExchange.reply.topic.skillId}
          onOpen={(skillId) => navigation.navigate("Lesson", { skillId })}
        />
      )}
      {attachment && conversation.isLoaded && (
        <AutoScrollBlock scrollRef={scrollRef}>
          <AttachmentCard attachment={attachment} question={question} />
        </AutoScrollBlock>
      )}
      {isPending && (
        <AutoScrollBlock scrollRef={scrollRef}>
          <PendingReply />
        </AutoScrollBlock>
      )}
      {failure && (
        <AutoScrollBlock scrollRef={scrollRef}>
          <AskFailureView failure={failure} onRetry={() => void sendText(lastSentText)} />
        </AutoScrollBlock>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.md },
  footer: { gap: 0, padding: 0 },
});
