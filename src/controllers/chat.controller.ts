import type { chatEndpoints } from '@contract/endpoints/chat';
import type { Controller } from './controller';

export const chatController: Partial<Controller<typeof chatEndpoints>> = {};
