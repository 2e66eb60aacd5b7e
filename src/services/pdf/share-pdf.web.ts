/**
 * Opens the browser's print dialog. On the web expo-print ignores `html` and prints the current
 * page, so this prints from a sandboxed iframe with scripts disabled.
 */
export async function sharePdf(html: string): Promise<void> {
  const frame = Object.assign(document.createElement("iframe"), { hidden: true, srcdoc: html });
  frame.sandbox.add("allow-same-origin", "allow-modals");
  await new Promise((resolve) => {
    frame.addEventListener("load", resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.addEventListener("afterprint", () => frame.remove());
  frame.contentWindow?.print();
}
