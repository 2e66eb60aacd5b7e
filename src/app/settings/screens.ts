export { default as DeleteAccount } from "./delete-account";
export { default as ForgotPassword } from "./forgot-password";
export { default as LinkAccount } from "./link-account";
export { default as Privacy } from "./privacy";
export { default as Settings } from "./settings";
export { default as SignIn } from "./sign-in";
export { default as Terms } from "./terms";
