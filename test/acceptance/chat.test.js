import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Clipboard from "expo-clipboard";

import { addMessages, addMessagesSerially } from "../../dev/backend/chat";
import { listDocuments, mergeDocuments } from "../../dev/backend/database";
import { createDraftPool } from "../../dev/backend/pools";
import * as chatService from "../../Src/Services/Firebase/chatService";
import { closeApp, renderPool, setConnected } from "../support/native/renderApp";
import { expectNoText, expectStoredFields, expectText } from "../support/native/screenAssertions";
import {
  performAccessibilityAction,
  pressButton,
  pressControl,
  typeText,
} from "../support/native/userActions";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

const { sendMessage: deliverMessage } = chatService;
const sendMessageSpy = jest.spyOn(chatService, "sendMessage");

let pool;
let device;

const listOwnMessages = () =>
  listDocuments(`pools/${pool.poolId}/messages`, { senderId: pool.captain.id });

async function sendMessage(text) {
  await typeText("Message", text);
  await pressButton("Send");
}

beforeEach(async () => {
  pool = await createDraftPool({ memberCount: 2 });
  await addMessages(pool.poolId, [{ sender: pool.members[1], text: "Buy now" }]);
  device = await renderPool(pool.captain, "Chat");
  await expectText("Buy now");
});

it("sends a trimmed message", async () => {
  await sendMessage(" Hello ");

  await expectStoredFields(listOwnMessages, [{ text: "Hello" }]);
});

it("gives an Arabic message its own direction", async () => {
  await sendMessage("أهلًا Maya");

  expect(screen.getByText("أهلًا Maya")).toHaveStyle({ writingDirection: "rtl" });
});

it("keeps a message of 1,001 characters in the composer", async () => {
  await typeText("Message", "x".repeat(1001));

  await expectText("1,001 of 1,000 characters");
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

it("disables sending offline", async () => {
  await typeText("Message", "Hello");

  await setConnected(device, false);

  await expectText("You can send messages when you are back online.");
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

it("delivers a failed message on retry", async () => {
  sendMessageSpy.mockRejectedValueOnce(new Error("timeout"));
  await sendMessage("Hello");

  await pressButton("Retry");

  await expectStoredFields(listOwnMessages, [{ text: "Hello" }]);
  await expectNoText("Not sent");
});

it("stores one message when a delivered one is sent again", async () => {
  await sendMessage("Hello");
  await expectNoText("Sending…");

  await act(() => deliverMessage(...sendMessageSpy.mock.lastCall));

  await expectStoredFields(listOwnMessages, [{ text: "Hello" }]);
});

it("copies a message from its long-press menu", async () => {
  await act(async () => fireEvent(screen.getByText("Buy now"), "longPress"));

  await pressButton("Copy");

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith("Buy now");
});

it("reports a message with a reason", async () => {
  await performAccessibilityAction(/Buy now/, "report");
  await pressControl("radio", "Scam");

  await pressButton("Send report");

  await expectStoredFields(
    () => listDocuments("reports", { poolId: pool.poolId }),
    [{ reason: "scam", message: { text: "Buy now" } }],
  );
});

it("loads past a page that holds only blocked messages", async () => {
  const { poolId, captain, members } = pool;
  await closeApp();
  await addMessages(poolId, [{ sender: captain, text: "Hello", sentAt: Date.now() - 60_000 }]);
  await addMessagesSerially(poolId, Array(50).fill({ sender: members[1], text: "Buy now" }));
  await mergeDocuments("users", [{ id: captain.id, blockedUserIds: [members[1].id] }]);

  await renderPool(captain, /^Chat/);

  await expectText("Hello");
});

it("replaces the composer of a suspended user", async () => {
  await act(() => mergeDocuments("users", [{ id: pool.captain.id, isChatSuspended: true }]));

  await waitFor(() => expect(screen.queryAllByLabelText("Message")).toHaveLength(0));
  await expectText(/^A moderator has suspended your chat access/);
});
