export const openWorlds = new Set<{close(): Promise<void>}>();
