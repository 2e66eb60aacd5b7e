import * as v from "valibot";

export interface Credentials {
  readonly email: string;
  readonly password: string;
}

export const PASSWORD_RULES = [
  { label: "8 or more characters", pattern: /.{8}/ },
  { label: "A letter", pattern: /[a-z\u00c0-\ud7ff]/i },
  { label: "A number or symbol", pattern: /[^a-z\u00c0-\ud7ff\s]/i },
] as const;

const MAX_EMAIL_LENGTH = 254;
const MAX_PASSWORD_LENGTH = 128;

/** Removes whitespace, invisible characters, quotes and a display name, and folds width and case. */
function normalizeEmail(input: string): string {
  const compact = input.normalize("NFKC").replace(/[\s"“”\u200b-\u200f\u202a-\u202e]/g, "");
  const address = /<([^<>]+)>[,;]?$/.exec(compact)?.[1] ?? compact;
  return address.toLowerCase().replace(/^mailto:|[.,;]$/g, "");
}

const email = v.pipe(
  v.string(),
  v.transform(normalizeEmail),
  v.nonEmpty("Enter your email address."),
  v.maxLength(MAX_EMAIL_LENGTH, "That is too long to be an email address."),
  v.regex(/^[^@,]+@[^@.,]+(\.[^@.,]+)+$/, "An email address looks like name@example.com."),
);

const currentPassword = v.pipe(v.string(), v.nonEmpty("Enter your password."));

export const emailFormSchema = v.object({ email });

export const passwordFormSchema = v.object({ password: currentPassword });

export const signInFormSchema = v.object({ email, password: currentPassword });

export const linkFormSchema = v.object({
  email,
  password: v.pipe(
    v.string(),
    v.maxLength(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`),
    v.check(
      (password) => PASSWORD_RULES.every(({ pattern }) => pattern.test(password)),
      "Your password needs everything in the list below.",
    ),
  ),
  isAgeConfirmed: v.pipe(v.boolean(), v.value(true, "Confirm this to create an account.")),
});
