export const getUniqueId = async (): Promise<string> => 'installation-1';
export const getModel = (): string => 'Pixel 9';
export const getSystemName = (): string => 'Android';
export const getSystemVersion = (): string => '16';
export const getBundleId = (): string => 'com.datingservice.app';
