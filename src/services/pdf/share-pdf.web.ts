/**
 * A browser makes PDFs through its print dialog. There expo-print prints the app itself, so the
 * page is printed from a frame of its own, in which no script can run.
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
