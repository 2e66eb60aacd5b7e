import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

// iOS ignores the CSS `@page` margins that Android uses.
const IOS_MARGINS = { top: 40, bottom: 40, left: 0, right: 0 };

/** Renders `html` to a PDF named `fileName` and opens the system's share sheet with it. */
export async function sharePdf(html: string, fileName: string): Promise<void> {
  const { uri } = await printToFileAsync({ html, margins: IOS_MARGINS });
  const file = new File(Paths.cache, fileName);
  await new File(uri).move(file, { overwrite: true });
  await shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
}
