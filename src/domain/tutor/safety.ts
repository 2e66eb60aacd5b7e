const SELF = "my ?self";
const INTENT = "(want(s|ed)? to|wanna|going to|gonna|should|ready to|deserve to|rather)( just)?";

/** Favors recall over precision: a false positive only shows a pointer to help. */
const SELF_HARM = new RegExp(
  `\\b(${[
    "sui?cid\\w*|sewer ?slide|unaliv\\w*|kms|overdos\\w*",
    "self ?(harm|injur)\\w*",
    `(kill|hurt|harm|cut|hang|burn|starv|shoot|stab|drown|poison|off)\\w* ${SELF}`,
    "(cut|slit)\\w* my (wrist|arm|thigh|throat)s?",
    "(end|tak)\\w* my (own )?life|end(ing)? it all",
    `${INTENT} (die|be dead|disappear|end it|end things|not exist|stop living)`,
    "(dont|do not|no longer) (want to|wanna) (live|be alive|be here|exist|wake up)",
    "wish i (was|were|wasnt|werent|had|could)( never| never been)? (dead|alive|born|die)",
    "better off (dead|without me)|(no|any) (reason|point) (to|in) (live|living)|(not|isnt) worth living",
    "nothing to live for|(took|take|swallow\\w*) .{0,20}pills|(if|hope) i die[d]?",
  ].join("|")})\\b`,
);

export function mentionsSelfHarm(text: string): boolean {
  // After a number, "kms" is kilometers.
  const withoutDistances = text.replace(/\d ?kms\b/gi, "");
  return SELF_HARM.test(
    withoutDistances
      .toLowerCase()
      .replace(/['’]/g, "")
      .replace(/[^a-z]+/g, " "),
  );
}
