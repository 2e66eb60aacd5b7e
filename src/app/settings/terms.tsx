import type { ReactElement } from "react";
import { LegalPage, type LegalText } from "../../components/settings/LegalPage";
import { FREE } from "../../domain/learning/tier";

const TERMS: LegalText = {
  title: "Terms",
  summary:
    "Like Terms helps you learn Algebra I. The whole course is free, Premium lifts the daily limits, and you can leave at any time.",
  sections: [
    {
      heading: "Using the app",
      paragraphs: [
        "The app is for your own study. If you are under 13, use it with a parent's or guardian's permission. Follow your teacher's rules on homework help.",
        "Keep your password to yourself. Don't try to reach other people's records, get around the limits or overload the service.",
      ],
    },
    {
      heading: "Free and Premium",
      paragraphs: [
        `The free plan has every lesson, ${FREE.practicePerDay} practice questions and ${FREE.tutorAsksPerDay} tutor asks a day, Smart Review, Check my work, progress tracking and one question of each chapter test.`,
        "Premium adds practice and tutor asks with no daily limit, full chapter tests, a practice exam, detailed exam readiness, streak freezes and the full weekly report.",
      ],
    },
    {
      heading: "Subscriptions",
      paragraphs: [
        "Where Premium is on sale, it is a monthly or yearly subscription from your app store, at the price shown before you buy. If you are under 18, ask a parent or guardian first.",
        "It renews until you cancel it in the store, which also handles refunds. Deleting the app or your account does not cancel it.",
        "When Premium ends, its features lock and all your progress stays.",
      ],
    },
    {
      heading: "What we can't promise",
      paragraphs: [
        "The lessons and questions were written with AI and checked by software, not by a teacher, so there may be mistakes. A tutor reply that an AI model helped with is marked.",
        "Mastery and exam readiness describe your practice here. They don't predict a grade or an exam score.",
        "The tutor, purchases and saving online need a connection, and may sometimes be unavailable.",
      ],
    },
    {
      heading: "Your work",
      paragraphs: [
        "A guest's progress can't be recovered if the device is lost or the app's data is cleared. Create an account to keep it.",
        "You can reset your progress or delete your account in Settings at any time.",
      ],
    },
  ],
};

export default function Terms(): ReactElement {
  return <LegalPage {...TERMS} />;
}
