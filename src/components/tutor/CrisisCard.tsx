import type { ReactElement } from "react";
import { Linking } from "react-native";
import Toast from "react-native-toast-message";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { ButtonPair } from "../ui/ButtonPair";
import { Card } from "../ui/Card";
import { IconTile } from "../ui/IconTile";
import { LiveMessage } from "../ui/LiveMessage";

const MESSAGE =
  "It sounds like things are really hard right now. Please tell an adult you trust today: a parent, a teacher or your school counselor. You don't have to handle this alone.";

function openLink(url: string): void {
  Linking.openURL(url).catch(() =>
    Toast.show({
      type: "error",
      text1: "This device can't open that",
      text2: "Call or text 988 from any phone.",
    }),
  );
}

export function CrisisCard(): ReactElement {
  return (
    <Card>
      <IconTile icon="heart" tone="info" round />
      <AppText variant="section" heading={2}>
        You matter more than any math problem
      </AppText>
      <LiveMessage message={MESSAGE}>
        <AppText>{MESSAGE}</AppText>
      </LiveMessage>
      <AppText>
        In the US and Canada, you can call or text 988 at any hour. It is free. If you are in danger
        right now, call 911 or your local emergency number.
      </AppText>
      <ButtonPair
        primary={{ label: "Call 988", onPress: () => openLink("tel:988") }}
        secondary={{ label: "Text 988", onPress: () => openLink("sms:988") }}
      />
      <Button
        label="Find help in another country"
        variant="text"
        onPress={() => openLink("https://findahelpline.com")}
      />
    </Card>
  );
}
