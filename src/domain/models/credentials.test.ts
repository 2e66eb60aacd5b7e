import * as v from "valibot";
import { emailFormSchema, linkFormSchema } from "./credentials";

test.each([
  " Student@Example.COM ",
  "student@example.com\n",
  "student @ example.com",
  "\ufeffstudent@example.com\u200b",
  "ｓｔｕｄｅｎｔ＠example.com",
  "A Student <student@example.com>",
  "A Student <student@example.com>;",
  "mailto:student@example.com",
  "student@example.com.",
  "“student@example.com”",
  "\u202astudent@example.com\u202c",
])("the email %j is normalized", (email) => {
  expect(v.parse(emailFormSchema, { email }).email).toBe("student@example.com");
});

test.each(["", "student", "student@example", "student@example,com", "a@b.com, c@d.com"])(
  "the email %j is rejected",
  (email) => {
    expect(v.is(emailFormSchema, { email })).toBe(false);
  },
);

test.each([
  ["algebra1", true],
  ["álgebra!", true],
  ["algebr1", false],
  ["algebraic", false],
  ["12345678", false],
  [`${"a".repeat(128)}1`, false],
])("the validity of the new password %j is %j", (password, expected) => {
  const form = { email: "student@example.com", password, isAgeConfirmed: true };
  expect(v.is(linkFormSchema, form)).toBe(expected);
});
