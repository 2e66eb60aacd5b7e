import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

/** Turns a page into a PDF and opens the system's share sheet with it. */
export async function sharePdf(html: string): Promise<void> {
  const { uri } = await printToFileAsync({ html });
  await shareAsync(uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
}
