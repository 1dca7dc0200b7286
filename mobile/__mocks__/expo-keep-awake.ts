/** The tags that keep the screen lit. */
export const locks = new Set<string>();
export const activateKeepAwakeAsync = async (tag: string) => void locks.add(tag);
export const deactivateKeepAwake = async (tag: string) => void locks.delete(tag);
