import { AppError } from "@iom/core/errors";
import type { FastifyPluginAsync } from "fastify";
import type { PhoneAppSettings } from "../settings";

/** The two files that iOS and Android read before they open this server's URLs in the phone app. */
export function serveAppLinks({ iosAppId, androidApp }: PhoneAppSettings): FastifyPluginAsync {
  return async (server) => {
    server.get("/.well-known/apple-app-site-association", async () => {
      if (!iosAppId) throw new AppError("not_found");
      const components = [{ "/": "/api/*", exclude: true }, { "/": "*" }];
      return { applinks: { details: [{ appIDs: [iosAppId], components }] } };
    });

    server.get("/.well-known/assetlinks.json", async () => {
      if (!androidApp) throw new AppError("not_found");
      const target = {
        namespace: "android_app",
        package_name: androidApp.id,
        sha256_cert_fingerprints: androidApp.fingerprints,
      };
      return [{ relation: ["delegate_permission/common.handle_all_urls"], target }];
    });
  };
}
