import {useState} from 'react';

interface Visit {
  /** What the suggestion rests on is being fetched. */
  isLoading: boolean;
  /** The screen stays mounted while the member is elsewhere, and they will arrive again. */
  isAway?: boolean;
}

/** The tab suggested on arrival stays until the member picks one, so news never swaps what they read. */
export function useOpeningTab<Tab extends string>(
  suggested: Tab,
  {isLoading, isAway}: Visit,
): [Tab, (tab: Tab) => void] {
  const [picked, pick] = useState<Tab>();
  const [opened, setOpened] = useState<Tab>();
  if (isAway && opened) setOpened(undefined);
  if (!isAway && !opened && !isLoading) setOpened(suggested);
  return [picked ?? opened ?? suggested, pick];
}
