import {getBlock} from '#contract/blocks/endpoints';
import {useQuery} from '../../hooks';

const BLOCKS_KEPT = 20;

interface Block {
  /** Undefined while the first answer is on its way. */
  blocked: boolean | undefined;
  /** The conversation that the block hides. */
  conversationId: string | undefined;
}

/** Whether the member has blocked this one. Null asks nothing. */
export function useBlock(userId: string | null): Block {
  const {data, error} = useQuery(getBlock, userId ? {params: {userId}} : null, {keep: BLOCKS_KEPT});
  return {
    blocked: data?.blocked ?? (error || !userId ? false : undefined),
    conversationId: data?.conversationId,
  };
}
