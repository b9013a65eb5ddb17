import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import { tsImport } from 'tsx/esm/api';

// Loaded outside the sandbox, where neither the presets' mocks nor fake timers reach the server.
const standIn = tsImport('../../../server/test/support/stand-in.ts', import.meta.url);

export default class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.startStandIn = (await standIn).startStandIn;
  }
}
