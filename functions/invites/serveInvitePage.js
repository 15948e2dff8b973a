import { onRequest } from "firebase-functions/https";
import { defineString } from "firebase-functions/params";

import { APP_ID } from "../domain/appIdentity.js";
import { LANGUAGES } from "../domain/constants.js";
import { isInviteCode, normalizeInviteCode } from "../domain/inviteCode.js";
import { renderInvitePage } from "./invitePage.js";

const appleTeamId = defineString("APPLE_TEAM_ID");
const androidCertificateSha256 = defineString("ANDROID_CERTIFICATE_SHA256");

const PAGE_HEADERS = {
  "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'",
  "Referrer-Policy": "no-referrer",
  "X-Robots-Tag": "noindex",
  Vary: "Accept-Language",
};

function buildAppleAssociation() {
  const details = [
    { appIDs: [`${appleTeamId.value()}.${APP_ID}`], components: [{ "/": "/join/*" }] },
  ];
  return { applinks: { details } };
}

function buildAndroidAssociation() {
  const target = {
    namespace: "android_app",
    package_name: APP_ID,
    sha256_cert_fingerprints: [androidCertificateSha256.value()],
  };
  return [{ relation: ["delegate_permission/common.handle_all_urls"], target }];
}

/** Never reads the database, so the page cannot reveal whether a code belongs to a pool. */
export const serveInvitePage = onRequest((request, response) => {
  if (request.path === "/.well-known/apple-app-site-association") {
    response.json(buildAppleAssociation());
    return;
  }
  if (request.path === "/.well-known/assetlinks.json") {
    response.json(buildAndroidAssociation());
    return;
  }

  const language = request.acceptsLanguages(LANGUAGES) || "en";
  const code = normalizeInviteCode(request.path);
  const inviteCode = isInviteCode(code) ? code : null;
  response
    .status(inviteCode ? 200 : 404)
    .set(PAGE_HEADERS)
    .send(renderInvitePage(inviteCode, language));
});
