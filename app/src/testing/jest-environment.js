import SkiaEnvironment from '@shopify/react-native-skia/jestEnv.js';

/** Applies the `timeZone` option. Inside a test, `process.env` is a copy that cannot change it. */
export default class DeviceEnvironment extends SkiaEnvironment {
  constructor(config, context) {
    process.env.TZ = config.projectConfig.testEnvironmentOptions.timeZone;
    super(config, context);
  }
}
