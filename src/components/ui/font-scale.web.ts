import { useSyncExternalStore } from "react";

const DEFAULT_ROOT_SIZE = 16;

function rootScale(): number {
  return parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_SIZE;
}

/** No event reports a new root font size, but a box one rem wide is resized by it. */
function watchRootSize(onChange: () => void): () => void {
  const probe = document.body.appendChild(document.createElement("div"));
  probe.style.cssText = "position: fixed; width: 1rem";
  const observer = new ResizeObserver(onChange);
  observer.observe(probe);
  return () => {
    observer.disconnect();
    probe.remove();
  };
}

export function useFontScale(): number {
  return useSyncExternalStore(watchRootSize, rootScale);
}
