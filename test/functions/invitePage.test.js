import { createDraftPool, readPool } from "../../dev/backend/pools.js";
import { getFunctionUrl } from "../../dev/settings.js";

const fetchPath = (path, headers) =>
  fetch(`${getFunctionUrl("serveInvitePage")}${path}`, { headers });
const fetchText = async (path, headers) => (await fetchPath(path, headers)).text();

it("links to the app with the code", async () => {
  expect(await fetchText("/join/k7m2qx9p")).toContain(
    '<a href="rondara://join/K7M2QX9P">Open in Rondara</a>',
  );
});

it("serves the same page for a real code as for an unused one", async () => {
  const { inviteCode } = await readPool((await createDraftPool({ memberCount: 1 })).poolId);
  const removeCode = (html) => html.replace(/<code.*<\/code>|join\/\w+/g, "");

  expect(removeCode(await fetchText(`/join/${inviteCode}`))).toBe(
    removeCode(await fetchText("/join/K7M2QX9P")),
  );
});

it("follows Accept-Language", async () => {
  expect(await fetchText("/join/K7M2QX9P", { "Accept-Language": "ar-EG" })).toContain(
    '<html lang="ar" dir="rtl">',
  );
});

it("answers a malformed code with 404", async () => {
  expect((await fetchPath("/join/<b>x")).status).toBe(404);
});

it("serves the iOS association file", async () => {
  const { applinks } = JSON.parse(await fetchText("/.well-known/apple-app-site-association"));

  expect(applinks.details).toEqual([
    { appIDs: ["TEAMID.app.rondara.mobile"], components: [{ "/": "/join/*" }] },
  ]);
});

it("serves the Android association file", async () => {
  const [{ target }] = JSON.parse(await fetchText("/.well-known/assetlinks.json"));

  expect(target).toMatchObject({
    package_name: "app.rondara.mobile",
    sha256_cert_fingerprints: ["00:00"],
  });
});
