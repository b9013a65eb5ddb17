import { createLocalChannel } from './local-channel';
import type { PushChannel } from './push-channel';

export const pushChannel: PushChannel = createLocalChannel();

// Browser tests drive the channel by this name.
Object.assign(globalThis, { localPushChannel: pushChannel });
