import type { ReactElement } from "react";
import { LegalPage, type LegalText } from "../../components/settings/LegalPage";

const PRIVACY: LegalText = {
  title: "Privacy",
  summary:
    "We keep your algebra work so that you don't lose it. We never ask for your name or birthday, and the app has no ads, analytics or tracking.",
  sections: [
    {
      heading: "What we keep",
      paragraphs: [
        "Your answers, when you gave them, how long they took and what help you used. From those we work out your mastery, reviews, streak and weekly reports.",
        "Your tutor chats, daily counts, starting chapter and time zone; your grade and exam plan, if you set them; and whether you have Premium.",
        "Your email address, if you create an account. A guest is known only by a random id.",
      ],
    },
    {
      heading: "Where it is kept",
      paragraphs: [
        "On this device and on our server, for guests too. The server runs on Google's Firebase, which also handles passwords and sees your IP address when the app connects.",
        "No other learner can read your records. The people who run the server can. We don't sell them or use them for advertising.",
        "What you type in Check my work stays on this device, unless you send it to the tutor. A report goes to someone else only when you share it.",
      ],
    },
    {
      heading: "The tutor",
      paragraphs: [
        "When you ask the tutor, your question, your answer and your working go to our server, where our own algebra program replies.",
        "The people who run the server may have set up an AI model on a server of their own. Only then, a question that our program can't read is passed to that model, without your id or email. Leave names and personal details out of your questions.",
      ],
    },
    {
      heading: "Payments",
      paragraphs: [
        "Where Premium is on sale, your app store takes the payment. We learn the plan and its dates, and never a card number.",
      ],
    },
    {
      heading: "If you are under 13",
      paragraphs: [
        "You can use the whole course as a guest. To create an account, ask a parent or guardian and use their email address.",
      ],
    },
    {
      heading: "Removing your data",
      paragraphs: [
        "Reset progress, in Settings, clears your answers, mastery, reviews and streak.",
        "Delete account removes all your records from our server and this device, and your sign-in too. Your random id alone stays for a few hours, so that another device can't bring anything back, and may remain in the server's error logs. Sign out on any other device to clear its copy.",
      ],
    },
  ],
};

export default function Privacy(): ReactElement {
  return <LegalPage {...PRIVACY} />;
}
