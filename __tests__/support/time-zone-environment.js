const { TestEnvironment } = require("jest-environment-node");

const DEFAULT_TIME_ZONE = "UTC";

/** Adds a global `setTimeZone`. A test cannot set `TZ` itself, because Jest gives it a copy of `process.env`. */
class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
    process.env.TZ = DEFAULT_TIME_ZONE;
  }

  handleTestEvent(event) {
    if (event.name === "test_done") process.env.TZ = DEFAULT_TIME_ZONE;
  }
}

module.exports = TimeZoneEnvironment;
