import {createContext, type ComponentType} from 'react';
import type {MemberCard} from '#contract/members/views';

/** What a page puts at the foot of each card below it, such as another feature's buttons. */
export const CardFooter = createContext<ComponentType<{card: MemberCard}> | null>(null);
