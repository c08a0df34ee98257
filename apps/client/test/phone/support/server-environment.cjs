const ReactNativeEnvironment = require(require("jest-expo/ios/jest-preset").testEnvironment);

// Loaded outside the tests' sandbox, where modules resolve as they do on a phone.
const nodeServices = import("tsx/esm/api").then(({ tsImport }) =>
  tsImport("./node-services.ts", __filename),
);

/** Gives a test file the real server as `server`, with a PostgreSQL database of its own. */
module.exports = class ServerEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const { startTestServer, readSampleText } = await nodeServices;
    this.server = await startTestServer();
    Object.assign(this.global, { server: this.server, readSampleText, nodeFetch: fetch });
  }

  async teardown() {
    await this.server?.stop();
    await super.teardown();
  }
};
