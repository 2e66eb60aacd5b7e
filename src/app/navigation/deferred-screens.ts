// One chunk for all of these: code that two lazy chunks share would move into the first load.
export * from "../course/screens";
export * from "../exam/screens";
export * from "../lesson/screens";
export * from "../onboarding/screens";
export * from "../practice/screens";
export * from "../premium/screens";
export * from "../progress/screens";
export * from "../settings/screens";
export * from "../tutor/screens";
export * from "../work/screens";
