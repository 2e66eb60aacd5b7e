export { default as Placement } from "./placement";
