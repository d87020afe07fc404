import { askBeforeUnload } from './unloading.js';

test('a phone has no page to unload', () => expect(askBeforeUnload()).toBeUndefined());
