import { createRepository } from './repository';
import { openDeviceStore } from './storage/deviceStore';

export const repository = createRepository(openDeviceStore());
