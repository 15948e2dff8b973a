import { act, screen, waitFor } from "@testing-library/react-native";
import { deleteApp } from "firebase/app";

import { addMessages } from "../../dev/backend/chat";
import { mergeDocuments, readDocument } from "../../dev/backend/database";
import { waitUntil } from "../../dev/backend/polling";
import { createDraftPool } from "../../dev/backend/pools";
import { checkChatInBackground } from "../../Src/Services/Notifications/chatNotifications";
import { closeApp, createDependencies, renderHome } from "../support/native/renderApp";
import { expectNoText, expectText } from "../support/native/screenAssertions";
import { pressButton, pressTab } from "../support/native/userActions";

const EXPECTED_NOTIFICATION = { title: "Family Tanda", body: "Amara Okafor: Hello" };

let pool;
let device;

const addMessage = () => addMessages(pool.poolId, [{ sender: pool.members[1], text: "Hello" }]);
const waitForStoredText = (key, text) =>
  waitFor(() => expect(device.storage.entries.get(key)).toContain(text));

/** Resolves once the app has decided whether to notify of the new message. */
async function receiveMessage() {
  await act(addMessage);
  await waitForStoredText("chatNotifications.v1", pool.poolId);
}

async function openChat() {
  await pressButton("Family Tanda");
  await pressTab("Chat");
}

beforeEach(async () => {
  pool = await createDraftPool({ memberCount: 2 });
  device = await renderHome(pool.captain);
});

it("notifies of a message while Home is on screen", async () => {
  await receiveMessage();

  expect(device.pushGateway.delivered).toMatchObject([EXPECTED_NOTIFICATION]);
});

it("opens the chat when its notification is tapped", async () => {
  await receiveMessage();

  await act(async () => device.pushGateway.tapNotification(device.pushGateway.delivered[0]));

  await expectText("Hello");
});

it("does not notify of the chat that is on screen", async () => {
  await openChat();

  await receiveMessage();

  expect(device.pushGateway.delivered).toEqual([]);
});

it("does not notify of a muted chat", async () => {
  await openChat();
  await pressButton("Mute chat");
  await screen.findByLabelText("Unmute chat");
  await pressButton("Back");

  await receiveMessage();

  expect(device.pushGateway.delivered).toEqual([]);
});

it("ignores a message from a blocked member", async () => {
  await act(() =>
    mergeDocuments("users", [{ id: pool.captain.id, blockedUserIds: [pool.members[1].id] }]),
  );
  await waitForStoredText("persist:session", pool.members[1].id);

  const [messageId] = await act(addMessage);

  await waitForStoredText("persist:chat", messageId);
  expect(screen.queryByText("New messages")).toBeNull();
  expect(device.pushGateway.delivered).toEqual([]);
});

it("marks the pool as unread until its chat is opened", async () => {
  await receiveMessage();
  await pressButton("New messages");

  await pressTab("Chat, New messages");
  await pressButton("Back");

  await expectNoText("New messages");
});

it("notifies once from repeated background checks while the app is closed", async () => {
  await closeApp();
  await addMessage();
  await waitUntil(() => readDocument(`chatSummaries/${pool.poolId}`), "the chat summary");
  const dependencies = createDependencies(device);

  await checkChatInBackground(dependencies);
  await checkChatInBackground(dependencies);

  await deleteApp(dependencies.firebase.auth.app);
  expect(device.pushGateway.delivered).toMatchObject([EXPECTED_NOTIFICATION]);
});
