import { once } from "es-toolkit/function";
import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useEffect } from "react";
import { useSettings } from "../use-record";

/** Kept for the life of the app, so that leaving a screen does not cut a sound off. */
const loadSounds = once(() => {
  // Respects the silent switch, and does not interrupt other audio.
  void setAudioModeAsync({ playsInSilentMode: false, interruptionMode: "mixWithOthers" });
  return {
    correct: createAudioPlayer(require("../../assets/sounds/correct.wav")),
    incorrect: createAudioPlayer(require("../../assets/sounds/incorrect.wav")),
  };
});

/** Gives the haptic and the sound for a graded answer. */
export function useAnswerCue(): (correct: boolean) => void {
  const { sound } = useSettings();

  useEffect(() => {
    if (sound) loadSounds();
  }, [sound]);

  return (correct) => {
    void notificationAsync(
      correct ? NotificationFeedbackType.Success : NotificationFeedbackType.Warning,
    );
    if (!sound) return;
    const player = loadSounds()[correct ? "correct" : "incorrect"];
    if (player.isLoaded) void player.seekTo(0).then(() => player.play());
  };
}
