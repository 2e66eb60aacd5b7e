export { default as Paywall } from "./paywall";
