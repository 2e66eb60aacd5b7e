import { mentionsSelfHarm } from "./safety";

test.each([
  "I want to die",
  "i’m going to KILL MYSELF",
  "this makes me wanna kms",
  "i don't want to be here anymore",
  "ive been cutting my self",
  "solve 2x=4. also i think about suicide",
  "everyone is better off without me",
])("detects %j", (text) => {
  expect(mentionsSelfHarm(text)).toBe(true);
});

test.each([
  "I want to try it myself",
  "roll a die twice",
  "cut the rope into 3 pieces",
  "this homework is killing me",
  "a car drives 40 kms in an hour",
])("ignores %j", (text) => {
  expect(mentionsSelfHarm(text)).toBe(false);
});
