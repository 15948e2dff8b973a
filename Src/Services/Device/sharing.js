import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

// iOS ignores the CSS page margin and takes this one, in points.
const PDF_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

function getExportDirectory() {
  return new Directory(Paths.cache, "exports");
}

function deleteSharedFiles() {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

/** A file outlives its share sheet, since the receiving app may read it later. */
function prepareFile(fileName) {
  deleteSharedFiles();
  getExportDirectory().create();
  return new File(getExportDirectory(), fileName);
}

export const sharing = {
  // expo-sharing accepts only files on Android, where Share also drops a separate `url`.
  shareText: (message) => Share.share({ message }),

  async sharePdf({ fileName, html }) {
    const file = prepareFile(fileName);
    const { uri } = await printToFileAsync({ html, margins: PDF_MARGINS });
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
  },

  async shareCsv({ fileName, text }) {
    const file = prepareFile(fileName);
    file.create();
    file.write(text);
    await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
  },

  deleteSharedFiles,
};
