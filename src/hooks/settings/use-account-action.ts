import { useRef, useState } from "react";
import type { AccountService } from "../../services/account.service";
import { getFailureReason, type FailureReason } from "../../services/backend";
import { useServices } from "../services-context";

type FailureMessages = Readonly<Record<FailureReason, string>>;

const MESSAGES: FailureMessages = {
  unreachable: "We can't reach the server. Check your connection and try again.",
  refused: "That didn't work. Try again in a moment.",
  "signed-out": "Your sign-in has run out. Sign in again from Settings, then try once more.",
  "email-taken": "That email already has an account. Sign in to it, or use another address.",
  "invalid-email": "That email address can't be used. Check it for a typo.",
  "weak-password": "That password is too easy to guess. Choose a longer one.",
  "wrong-password": "That email and password don't match. Check them and try again.",
  "too-many-tries": "There have been too many tries. Wait a few minutes and try again.",
  disabled: "That account has been turned off, so it can't be used.",
};

interface AccountAction {
  readonly isBusy: boolean;
  /** The user-facing message for the last failure. */
  readonly error: string | undefined;
  /** Resolves to true on success. A call made while another is pending resolves to false. */
  readonly runAction: (action: (account: AccountService) => Promise<void>) => Promise<boolean>;
  readonly clearError: () => void;
}

export function useAccountAction(messageOverrides?: Partial<FailureMessages>): AccountAction {
  const messages = { ...MESSAGES, ...messageOverrides };
  const { account } = useServices();
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<string>();

  const runAction: AccountAction["runAction"] = async (action) => {
    if (isRunning.current) return false;
    isRunning.current = true;
    setIsBusy(true);
    setError(undefined);
    const message = await action(account).then(
      () => undefined,
      (cause: unknown) => messages[getFailureReason(cause) ?? "refused"],
    );
    isRunning.current = false;
    setIsBusy(false);
    setError(message);
    return message === undefined;
  };
  return { isBusy, error, runAction, clearError: () => setError(undefined) };
}
