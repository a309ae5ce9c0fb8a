export type UseIsDark = () => boolean;
