// On phones the native tab container already hides the tabs that are not shown.
export { Fragment as TabScene } from "react";
