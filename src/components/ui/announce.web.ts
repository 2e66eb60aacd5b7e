const KEPT_MS = 5000;

// Screen readers only follow a live region that was in the page before it changed.
const region = document.body.appendChild(document.createElement("div"));
region.setAttribute("aria-live", "polite");
region.style.cssText =
  "position: fixed; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%)";

export function announce(message: string): void {
  const line = document.createElement("div");
  // As a label, the message is spoken but is not a second match for "find in page".
  line.setAttribute("role", "img");
  line.setAttribute("aria-label", message);
  region.append(line);
  setTimeout(() => line.remove(), KEPT_MS);
}
