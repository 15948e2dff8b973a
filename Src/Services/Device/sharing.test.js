import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import { sharing } from "./sharing";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

it("shares text in the message field", () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});

  sharing.shareText("Join us");

  expect(share).toHaveBeenCalledWith({ message: "Join us" });
});

it("shares a CSV under its non-ASCII file name", async () => {
  await sharing.shareCsv({ fileName: "جمعية 1.csv", text: "a,b" });

  expect([getSharedFile().name, await getSharedFile().text()]).toEqual(["جمعية 1.csv", "a,b"]);
});

it("shares the printed PDF under the given file name", async () => {
  const printedFile = new File(Paths.cache, "random.pdf");
  printedFile.create();
  printToFileAsync.mockResolvedValue({ uri: printedFile.uri });

  await sharing.sharePdf({ fileName: "Tanda.pdf", html: "<p>x</p>" });

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/Tanda\.pdf$/), {
    mimeType: "application/pdf",
    UTI: "com.adobe.pdf",
  });
});

it("deletes shared files", async () => {
  await sharing.shareCsv({ fileName: "Tanda.csv", text: "a,b" });

  sharing.deleteSharedFiles();

  expect(getSharedFile().exists).toBe(false);
});
